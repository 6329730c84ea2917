import {
  ArrowBendDownRightIcon,
  CloudSlashIcon,
  HandPointingIcon,
  InfoIcon,
  StackIcon,
  UsersIcon,
  type Icon,
} from '../../components/ui/icons';
import { LIMITS } from '../../domain/limits';

interface AppTip {
  icon: Icon;
  title: string;
  text: string;
}

export const EDITION_LIMITS = `Up to ${LIMITS.fileCount} files of your own, each with ${LIMITS.entryCount} entries and ${LIMITS.guestCount} guests. Files shared with you don’t count.`;

export const APP_TIPS: readonly AppTip[] = [
  {
    icon: HandPointingIcon,
    title: 'Touch and hold for more',
    text: 'Hold a file to rename, duplicate or delete it. Hold an idea to copy, move or delete it.',
  },
  {
    icon: ArrowBendDownRightIcon,
    title: 'Take an idea further',
    text: 'Hold an idea and choose “Continue with another technique”. A new file starts from it.',
  },
  {
    icon: StackIcon,
    title: 'Split up a big problem',
    text: 'Give each part its own file. Combine groups them in a project, or merges their best ideas into one list.',
  },
  {
    icon: UsersIcon,
    title: 'Think together',
    text: 'Choose Share in a file’s menu to invite people. If someone gives you a code, tap Join.',
  },
  {
    icon: CloudSlashIcon,
    title: 'No connection needed',
    text: 'Everything is saved on this phone as you go. With an account, it syncs when you’re back online.',
  },
  {
    icon: InfoIcon,
    title: 'The basic edition',
    text: EDITION_LIMITS,
  },
];
