import './fonts.css';
import { PHONE_ONLY_PARAMETER } from './routes';

const MIN_WIDTH_FOR_PANEL = 820;

const isPhoneOnly =
  window.innerWidth < MIN_WIDTH_FOR_PANEL ||
  new URLSearchParams(window.location.search).has(PHONE_ONLY_PARAMETER);

// The panel embeds the phone in an iframe, so that the app's window has the
// phone's dimensions.
if (isPhoneOnly) {
  import('./phone/main');
} else {
  import('./panel/main');
}
