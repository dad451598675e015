import { configureGlobal } from 'fast-check';

import { storage } from './storage';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('./storage').storage,
);
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]) }));

configureGlobal({ seed: 20261014 });

beforeEach(() => storage.reset());
