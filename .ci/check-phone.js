// Checks all that can be known about the phone builds without Xcode and the Android SDK.
import './phone/androidProject.js';
import './phone/iosProject.js';
import './phone/autolinking.js';
import './phone/bundles.js';
