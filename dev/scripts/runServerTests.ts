import { checkPrerequisites } from './prerequisites';
import { runInServerDirectory } from './runInServerDirectory';

void checkPrerequisites().then(() => runInServerDirectory('npm test'));
