// Checks as much of the phone builds as can be checked without their SDKs.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {checkAndroidProject} from './androidProject.js';
import {checkBundle} from './bundle.js';
import {checkIosProject} from './iosProject.js';
import {checkAutolinking, checkCodegen} from './linking.js';

const projectChecks = {android: checkAndroidProject, ios: checkIosProject};
const scratch = mkdtempSync(join(tmpdir(), 'ongi-phone-'));

try {
  for (const [platform, checkProject] of Object.entries(projectChecks)) {
    const report = news => console.log(`${platform}: ${news}`);
    report(checkProject());
    report(checkAutolinking(platform));
    report(checkCodegen(platform, scratch));
    report(checkBundle(platform, scratch));
  }
} finally {
  rmSync(scratch, {recursive: true});
}
