export { PageViewerScreen as default } from '../../../components/page-viewer/PageViewerScreen';
