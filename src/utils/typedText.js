// Soft hyphen, zero-width space, bidirectional controls, word joiner and BOM. The
// zero-width joiner and non-joiner are kept, because emoji and Persian require them.
const INVISIBLE_CHARACTERS =
    /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const WHITESPACE_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;

// Arabic-Indic and Persian digits; the low four bits of each code point are its value.
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/** Removes invisible characters, collapses whitespace, trims and applies NFC. */
export const normalizeText = (text) =>
    text
        .replace(INVISIBLE_CHARACTERS, "")
        .replace(WHITESPACE_AND_CONTROLS, " ")
        .trim()
        .normalize("NFC");

/** Like normalizeText, and also converts digits and minus signs to ASCII. */
export const normalizeNumericText = (text) =>
    normalizeText(text.normalize("NFKC"))
        .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
        .replace(DASHES, "-");
