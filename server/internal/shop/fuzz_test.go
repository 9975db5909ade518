package shop

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzImportAcceptsOnlyStorableProducts(f *testing.F) {
	f.Add([]byte("sku,name,category,price,stock,name_bn\nattar-oud,\"Oud, 12 ml\",attar,\"1,250.00\",40,উদ আতর\n"))
	f.Add([]byte("code;title;category;price;qty\nA1;Mat;Daily essentials;৳৯৯৯৯৯৯৯৯,৯৯;1.000.000\n"))
	f.Fuzz(func(t *testing.T, file []byte) {
		records, _ := readImportFile(file)
		for _, record := range records {
			row := parseImportRow(record, nil)
			if len(row.Errors) > 0 {
				continue
			}
			require.Regexp(t, Amount("").Schema(nil).Pattern, row.Price)
			require.True(t, row.Stock >= 0 && row.Stock <= maxStock, "stock %d", row.Stock)
			_, err := newProductParams(row.product.ProductFields, row.Stock)
			require.NoError(t, err)
		}
	})
}
