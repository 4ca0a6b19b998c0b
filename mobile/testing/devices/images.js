// The preset's image loader lacks the call that the photo viewer makes.
require('react-native').Image.getSizeWithHeaders = (_uri, _headers, onSize) => onSize(320, 240);
