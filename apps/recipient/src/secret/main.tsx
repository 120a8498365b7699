import 'virtual:design-tokens.css';
import '../styles/page.css';
import '../styles/controls.css';
import './secret.css';
import { mountPage } from '../mount-page';
import { SecretPage } from './SecretPage';

mountPage('secret', SecretPage);
