import { compileServer } from '../../../dev/compile';
import { exportWebApp } from '../../support/webApp';

export default async function prepare() {
  await Promise.all([exportWebApp(), compileServer()]);
}
