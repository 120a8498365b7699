import 'virtual:design-tokens.css';
import '../styles/page.css';
import '../styles/controls.css';
import './envelope.css';
import { mountPage } from '../mount-page';
import { EnvelopePage } from './EnvelopePage';

mountPage('envelope', EnvelopePage);
