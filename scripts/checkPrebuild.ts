import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runCommand } from '../catalogue/commands/runCommand';
import { ROOT_DIRECTORY } from '../catalogue/directories';
import appIdentity from '../src/domain/appIdentity.json';
import { LANGUAGES } from '../src/domain/language';
import { WIDGET_NAME } from '../src/native/widgets/widgetName';

/** As on EAS, prebuild runs without `generated/`. */
const INPUT_PATHS = ['app.config.ts', 'assets', 'index.ts', 'package.json', 'plugins', 'src'];

const IOS_APP = 'ios/SwissArtMuseumGuide';
const IOS_WIDGET = 'ios/ExpoWidgetsTarget';
const ANDROID_RESOURCES = 'android/app/src/main/res';

/** Generated files that config introspection does not include, and a text that each contains. */
const EXPECTED_OUTPUTS: (readonly [filePath: string, text: string])[] = [
  ['ios/Podfile', '$MLRN.post_install'],
  [`${IOS_APP}/AppDelegate.swift`, 'ExpoReactNativeFactoryProvider'],
  [`${IOS_WIDGET}/index.swift`, `${WIDGET_NAME}()`],
  [`${IOS_WIDGET}/ExpoWidgetsTarget.entitlements`, `group.${appIdentity.bundleIdentifier}`],
  [`${ANDROID_RESOURCES}/xml/widgetprovider_dailywork.xml`, 'updatePeriodMillis="1800000"'],
  [`${ANDROID_RESOURCES}/values/strings.xml`, '>@string/widget_description<'],
  [`${ANDROID_RESOURCES}/values/styles.xml`, '>@color/colorAccent<'],
  [`${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`, '<monochrome'],
  ...LANGUAGES.flatMap(
    (language) =>
      [
        [`${IOS_APP}/Supporting/${language}.lproj/InfoPlist.strings`, 'CFBundleDisplayName'],
        [`${ANDROID_RESOURCES}/values-b+${language}/strings.xml`, 'app_name'],
      ] as const,
  ),
];

/** Runs on a copy, so that package.json and a developer's ios/ and android/ stay unchanged. */
function runPrebuild(projectDirectory: string): void {
  for (const inputPath of INPUT_PATHS) {
    cpSync(path.join(ROOT_DIRECTORY, inputPath), path.join(projectDirectory, inputPath), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'inherit',
  });
}

runCommand(async () => {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'swiss-art-prebuild-'));
  runPrebuild(projectDirectory);
  for (const [relativePath, expectedText] of EXPECTED_OUTPUTS) {
    const filePath = path.join(projectDirectory, relativePath);
    if (!existsSync(filePath) || !readFileSync(filePath, 'utf8').includes(expectedText)) {
      throw new Error(`Expected ${filePath} to contain ${expectedText}`);
    }
  }
  // After a failure the directory stays for inspection.
  rmSync(projectDirectory, { recursive: true });
});
