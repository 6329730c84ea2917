import {
  CloudCheckIcon,
  DeviceMobileIcon,
  TrashIcon,
  UsersIcon,
  type Icon,
} from '../../components/ui/icons';

interface PrivacySection {
  title: string;
  icon: Icon;
  paragraphs: readonly string[];
}

/** Describes the server's models and `accounts/deletion.py`, and must change with them. */
export const PRIVACY_SECTIONS: readonly PrivacySection[] = [
  {
    title: 'On this phone',
    icon: DeviceMobileIcon,
    paragraphs: [
      'Your files, unsent drafts, recovered text and settings. Your phone’s own backup may include them.',
      'Until you sign in and upload a file, our server never sees it.',
    ],
  },
  {
    title: 'On our server, once you sign in',
    icon: CloudCheckIcon,
    paragraphs: [
      'Your e-mail address and name, when you joined and last signed in, and a scrambled key for each signed-in phone. Sign-in codes are stored scrambled too, and work for 10 minutes.',
      'Your account’s files and projects, with their entries, guests, join codes, rounds and votes, and who wrote each entry and when. These are not end-to-end encrypted.',
      'The address of anyone you invite, so that the file is there when they sign in.',
      'To stop abuse, we count sign-in, invitation and join attempts for each e-mail address and network address. The counts last two days at most.',
    ],
  },
  {
    title: 'What other people see',
    icon: UsersIcon,
    paragraphs: [
      'Everyone in a shared file sees your name, what you write there, and whether you have it open. They see that you voted, but never what for.',
      'A file’s owner also sees its guests’ e-mail addresses. An invitation shows your name and address, and the file’s title. If you’re invited, your name stays hidden until you open the file.',
    ],
  },
  {
    title: 'Deleting your data',
    icon: TrashIcon,
    paragraphs: [
      'Deleting a file erases its text from the server and takes it off your guests’ phones.',
      'To delete everything, sign in, open Account and choose “Delete my account and data”. That removes your address, name, files, projects and votes, and what you wrote in other people’s files. Where someone has replied to you, their reply stays under the word “Removed”.',
      'The scrambled keys remain, tied to no one, so that your other phones learn of the deletion. Files you never uploaded stay on this phone until you delete them or the app. Copies that other people made stay with them.',
    ],
  },
];
