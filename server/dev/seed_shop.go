package dev

import (
	"bytes"
	"context"
	"crypto/rand"
	"embed"
	"encoding/json"
	"fmt"
	"io/fs"
	"slices"
	"time"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/platform/language"
	"islamicallone/server/internal/shop"
)

// scripts/product-images draws the images.
//
//go:embed shopdemo
var shopDemoFiles embed.FS

const (
	demoOrderCount    = 36
	demoOrderInterval = 19 * time.Hour
)

var demoSettings = shop.Settings{
	Currency:                 "BDT",
	DeliveryFee:              "0",
	DeliveryArea:             "All of Bangladesh",
	DeliveryAreaTranslations: map[language.Code]string{"bn": "সারা বাংলাদেশ", "ar": "جميع أنحاء بنغلاديش", "tr": "Tüm Bangladeş"},
}

// The status changes of the newest demo orders, newest first. Older orders are delivered.
var demoStatusChanges = [][]shop.Status{
	{},
	{},
	{shop.StatusConfirmed},
	{shop.StatusConfirmed, shop.StatusShipped},
	{shop.StatusCancelled},
}

func seedShop(ctx context.Context, application *app.App) error {
	if _, err := application.NewShopService().UpdateSettings(ctx, demoSettings); err != nil {
		return err
	}
	products, err := createDemoProducts(ctx, application)
	if err != nil {
		return err
	}
	// The products with little stock keep it, to show their badges.
	products = slices.DeleteFunc(products, func(product shop.AdminProduct) bool { return product.Stock < 20 })
	for age := demoOrderCount - 1; age >= 0; age-- {
		if err := createDemoOrder(ctx, application, products, age); err != nil {
			return err
		}
	}
	return nil
}

func createDemoProducts(ctx context.Context, application *app.App) ([]shop.AdminProduct, error) {
	catalog, err := shopDemoFiles.ReadFile("shopdemo/products.json")
	if err != nil {
		return nil, err
	}
	var newProducts []shop.NewProduct
	if err := json.Unmarshal(catalog, &newProducts); err != nil {
		return nil, fmt.Errorf("parse products.json: %w", err)
	}
	var products []shop.AdminProduct
	// The shop lists the newest product first.
	for _, newProduct := range slices.Backward(newProducts) {
		if newProduct.Images, err = saveDemoImages(ctx, application, newProduct.SKU); err != nil {
			return nil, err
		}
		product, err := application.NewShopService().CreateProduct(ctx, newProduct)
		if err != nil {
			return nil, fmt.Errorf("create product %s: %w", newProduct.SKU, err)
		}
		products = append(products, product)
	}
	return products, nil
}

func saveDemoImages(ctx context.Context, application *app.App, sku string) ([]shop.ImagePath, error) {
	fileNames, err := fs.Glob(shopDemoFiles, "shopdemo/images/"+sku+"-[0-9].jpg")
	if err != nil {
		return nil, err
	}
	var paths []shop.ImagePath
	for _, fileName := range fileNames {
		image, err := shopDemoFiles.ReadFile(fileName)
		if err != nil {
			return nil, err
		}
		path, err := application.NewMediaService().SaveProductImage(ctx, bytes.NewReader(image))
		if err != nil {
			return nil, fmt.Errorf("save %s: %w", fileName, err)
		}
		paths = append(paths, shop.ImagePath(path))
	}
	return paths, nil
}

// createDemoOrder places the order that is age intervals old. The demo member has every third one.
func createDemoOrder(ctx context.Context, application *app.App, products []shop.AdminProduct, age int) error {
	email, name := "shopper@example.com", "Demo Shopper"
	if age%3 == 0 {
		email, name = MemberEmail, "Demo Member"
	}
	user, err := ensureDemoUser(ctx, application, email, name)
	if err != nil {
		return err
	}
	request := shop.OrderRequest{
		Recipient:   shop.Recipient{Name: name, Phone: "01000000000", Address: "1 Demo Road, Dhaka"},
		Currency:    demoSettings.Currency,
		DeliveryFee: demoSettings.DeliveryFee,
	}
	for index := range 1 + (age+2)%3 {
		product := products[(age*5+index)%len(products)]
		request.Items = append(request.Items, shop.CartItem{ProductID: product.ID, Quantity: int32(1 + index%2), UnitPrice: product.Price})
	}

	// This service has a clock in the past, and sends no email.
	now := application.Now().Add(-time.Duration(age) * demoOrderInterval)
	service := shop.NewService(application.Pool, application.Auth, application.Logger, func() time.Time { return now }, nil)
	order, err := service.PlaceOrder(ctx, user.ID, rand.Text(), request)
	if err != nil {
		return err
	}
	statusChanges := []shop.Status{shop.StatusConfirmed, shop.StatusShipped, shop.StatusDelivered}
	if age < len(demoStatusChanges) {
		statusChanges = demoStatusChanges[age]
	}
	for _, status := range statusChanges {
		now = now.Add(demoOrderInterval)
		update := shop.StatusUpdate{Status: status}
		if status == shop.StatusShipped {
			update.TrackingNumber = fmt.Sprintf("DEMO-%d", order.Number)
		}
		if _, err := service.UpdateOrderStatus(ctx, order.ID, update); err != nil {
			return err
		}
	}
	return nil
}
