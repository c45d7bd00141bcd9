export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
export const ANDROID_RESOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/res`;
export const IOS_THEME_CATALOG = 'ios/Shared/Theme.xcassets';
export const IOS_SOURCE_DIRECTORIES = ['ios/Awwab', 'ios/AwwabWidgets', 'ios/Shared'];
export const OUTPUT_DIRECTORY = 'build/native';
