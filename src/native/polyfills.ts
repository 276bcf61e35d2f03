// Expo installs its globals first, so that they do not replace the ones below.
import 'expo';
import 'react-native-get-random-values';

import '@kayahr/text-encoding/encodings/macintosh';
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/utf-8';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

// Expo's TextDecoder supports only UTF-8. Font tables also use ASCII, UTF-16 and Mac Roman.
Object.assign(globalThis, { TextDecoder });
