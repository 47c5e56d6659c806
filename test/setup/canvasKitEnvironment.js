const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const initCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

let canvasKitPromise;

/** React Native's environment, plus the CanvasKit on which Skia's Jest set-up draws charts. */
module.exports = class CanvasKitEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= initCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
