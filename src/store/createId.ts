import { getRandomBytes } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

export const createId: () => string = customRandom(urlAlphabet, 16, getRandomBytes);
