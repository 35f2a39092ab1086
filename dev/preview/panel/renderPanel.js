import {createRoot} from 'react-dom/client';
import {Panel} from './Panel';
import './panel.css';

export function renderPanel() {
  createRoot(document.getElementById('root')).render(<Panel />);
}
