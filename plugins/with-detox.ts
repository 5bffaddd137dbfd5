import {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { withAndroidFile } from './android-file';

const GRADLE = `
repositories { maven { url = uri("$rootDir/../node_modules/detox/Detox-android") } }
dependencies { androidTestImplementation("com.wix:detox:+") }
android {
  testBuildType = "release"
  defaultConfig { testInstrumentationRunner = "androidx.test.runner.AndroidJUnitRunner" }
}
`;

const TEST = `
import androidx.test.rule.ActivityTestRule;

public class DetoxTest {
  @org.junit.Rule
  public ActivityTestRule<MainActivity> activity = new ActivityTestRule<>(MainActivity.class, false, false);

  @org.junit.Test
  public void run() {
    com.wix.detox.Detox.runTests(activity);
  }
}
`;

/** Lets Detox drive the Android app, over a plain socket to the computer. */
export const withDetox: ConfigPlugin = (config) => {
  const built = withAppBuildGradle(config, (gradle) => {
    gradle.modResults.contents += GRADLE;
    return gradle;
  });
  const reachable = withAndroidManifest(built, (manifest) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$[
      'android:usesCleartextTraffic'
    ] = 'true';
    return manifest;
  });
  return withAndroidFile(reachable, {
    path: 'app/src/androidTest/java/DetoxTest.java',
    contents: `package ${config.android?.package};\n${TEST}`,
  });
};
