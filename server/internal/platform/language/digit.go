package language

// The zeros of the Bangla, Arabic-Indic and Persian digits.
var localZeros = []rune{'০', '٠', '۰'}

// NormalizeDigit maps a local digit to ASCII, and returns any other character unchanged.
func NormalizeDigit(character rune) rune {
	for _, zero := range localZeros {
		if character >= zero && character <= zero+9 {
			return '0' + character - zero
		}
	}
	return character
}
