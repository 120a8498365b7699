import { mountPage } from '../../mount-page';
import { PopupScreen } from '../../screens/PopupScreen';
import { SessionGuard } from '../../screens/SessionGuard';

mountPage(
  <SessionGuard signInPrompt={'Share a secret.\nDecide when it disappears.'}>
    <PopupScreen />
  </SessionGuard>,
);
