import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {
  assertExists,
  assertStartsApp,
  assertWellFormed,
  filesUnder,
  findAll,
  read,
  readJson,
} from './files.js';

const APP = 'ios/Ongi';
const PROJECT = 'ios/Ongi.xcodeproj/project.pbxproj';
// Its pod copies this font into the app.
const ICON_FONTS =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

/** Gives the names of the files that the project copies into the app. */
function checkXcodeProject() {
  const {objects} = xcode.project(PROJECT).parseSync().hash.project;
  const byId = Object.assign({}, ...Object.values(objects));
  for (const id of findAll(read(PROJECT), /\b([0-9A-F]{24})\b/g)) {
    assert(byId[id], `${PROJECT} names a missing object ${id}`);
  }

  const pathOf = ({path}) => join('ios', path.replaceAll('"', ''));
  Object.values(objects.PBXFileReference)
    .filter(({sourceTree}) => sourceTree === '"<group>"')
    .map(pathOf)
    // `pod install` adds these, and makes the files.
    .filter(path => !path.includes('Target Support Files'))
    .forEach(assertExists);

  return Object.values(objects.PBXResourcesBuildPhase)
    .flatMap(({files = []}) => files)
    .map(({value}) => basename(pathOf(byId[byId[value].fileRef])));
}

export function checkIosProject() {
  const xmlFiles = [
    ...filesUnder(APP, /\.(plist|entitlements|xcprivacy|storyboard)$/),
    ...filesUnder(`${APP}.xcodeproj`, /\.xcscheme$/),
  ];
  xmlFiles.forEach(assertWellFormed);

  const copied = [...checkXcodeProject(), ...readdirSync(ICON_FONTS)];
  const info = plist.parse(read(`${APP}/Info.plist`));
  for (const name of [
    ...info.UIAppFonts,
    `${info.UILaunchStoryboardName}.storyboard`,
    'PrivacyInfo.xcprivacy',
  ]) {
    assert(copied.includes(name), `${name} is not copied into the app`);
  }

  for (const set of filesUnder(APP, /set\/Contents\.json$/)) {
    for (const {filename} of readJson(set).images) {
      assertExists(join(set, '..', filename));
    }
  }
  for (const path of findAll(read('ios/Podfile'), /'(\.\.\/[^']+)'/g)) {
    assertExists(join('ios', path));
  }
  assertStartsApp(`${APP}/AppDelegate.swift`);
  return `${xmlFiles.length} XML files and the Xcode project parse, and all that they name exists`;
}
