export { default } from './DocumentDialog';
