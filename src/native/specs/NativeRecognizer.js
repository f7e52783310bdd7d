// Codegen reads these Flow annotations to generate the Kotlin and Objective-C++ interfaces.
// @flow
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type RecognitionResult = {
  text: string,
  isFinal: boolean,
  // The audio range that the text covers. Only iOS reports it.
  startSeconds?: number,
  endSeconds?: number,
};

export interface Spec extends TurboModule {
  // 'ready', 'modelRequired', 'downloading', 'unsupportedSystem' or 'unsupportedLanguage'.
  getAvailability(): Promise<string>;
  downloadModel(): Promise<void>;
  // Rejects with the code 'busy', 'permission', 'language', 'audio' or 'engine'.
  start(): Promise<void>;
  // Resolves after the last onResult.
  stop(): Promise<void>;

  +onResult: CodegenTypes.EventEmitter<RecognitionResult>;
  // The root mean square of about 100 ms of audio, from 0 to 1.
  +onAmplitude: CodegenTypes.EventEmitter<number>;
  +onDownloadProgress: CodegenTypes.EventEmitter<number>;
  // Sent once after the last onResult, with the microphone off. The reason is
  // 'completed', 'call', 'microphoneLost' or one of start's error codes.
  +onEnd: CodegenTypes.EventEmitter<string>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('Recognizer'): Spec);
