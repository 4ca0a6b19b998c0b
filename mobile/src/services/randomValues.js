// uuid needs this, and a phone's JavaScript engine lacks it.
import { getRandomValues } from 'expo-crypto';

globalThis.crypto ??= { getRandomValues };
