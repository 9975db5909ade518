package dev

// seeds lists each feature's demo data, in the order that it is created. Each is in a file of its own.
var seeds = []seed{
	{name: "accounts", run: seedAccounts},
	{name: "shop", run: seedShop},
	{name: "recitation", run: seedRecitation},
	{name: "feed", run: seedFeed},
}
