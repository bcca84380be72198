export { exportWebApp as default } from '../../support/webApp';
