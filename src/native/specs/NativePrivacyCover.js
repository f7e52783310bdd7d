// Codegen reads these Flow annotations to generate the Kotlin and Objective-C++ interfaces.
// @flow
import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  // Does nothing unless the app is active.
  hide(): void;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('PrivacyCover'): Spec);
