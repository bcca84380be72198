import { Notice } from '../Notice';

export function PartNotice() {
  return <Notice message="What awaits you is known only for the projects stored on this phone." />;
}
