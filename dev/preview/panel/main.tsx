import { createRoot } from 'react-dom/client';
import './panel.css';
import { PreviewPage } from './PreviewPage';

createRoot(document.getElementById('root')!).render(<PreviewPage />);
