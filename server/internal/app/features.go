package app

// features lists the function that wires each feature. Each is in a file of its own.
var features = []func(*App){
	wireAdmin, // First, because it adds middleware.
	wireHealth,
	wireAuth,
	wireAccount,
	wireLegal,
	wireMosque,
	wireContent,
	wireBilling,
	wireQuran,
	wireMedia,
	wireFeed,
	wireShop,
	wirePush,
}
