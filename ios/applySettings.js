// A build phase runs this on the built Info.plist, which it passes as JSON.
import {readFileSync, writeFileSync} from 'node:fs';

const readJson = file => JSON.parse(readFileSync(file, 'utf8'));

const [infoFile, configuration] = process.argv.slice(2);
const settings = readJson(new URL('../phone.settings.json', import.meta.url));
const {version} = readJson(new URL('../package.json', import.meta.url));
const isDebug = configuration === 'Debug';

if (!isDebug && !settings.serverUrl.startsWith('https://')) {
  console.error(
    'error: A release needs an https:// serverUrl in phone.settings.json.',
  );
  process.exit(1);
}

const info = readJson(infoFile);
info.CFBundleShortVersionString = version;
info.CFBundleVersion = String(settings.buildNumber);
// Metro and `npm run dev` speak plain HTTP.
info.NSAppTransportSecurity = {NSAllowsArbitraryLoads: isDebug};
info.CFBundleURLTypes.find(
  type => type.CFBundleURLName === 'Kakao',
).CFBundleURLSchemes = [`kakao${settings.kakaoNativeAppKey || 'unset'}`];
writeFileSync(infoFile, JSON.stringify(info));
