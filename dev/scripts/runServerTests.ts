import { checkPrerequisites } from './prerequisites';
import { runInServerDirectory } from './runInServerDirectory';

const [scriptName = 'test'] = process.argv.slice(2);

void checkPrerequisites().then(() => runInServerDirectory(`npm run ${scriptName}`));
