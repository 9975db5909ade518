package input_test

import (
	"bytes"
	"crypto/rand"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"

	"islamicallone/server/internal/apptest"
)

type role string

const (
	guest    role = "guest"
	member   role = "member"
	operator role = "operator"
)

var fixtureCount atomic.Int32

// fixture holds new accounts and the rows that a valid request can refer to.
type fixture struct {
	number      int32
	tokenByRole map[role]string
	// pathIDs lists one id of each kind, in a fixed order.
	pathIDs []string
	// valueByName holds the valid value of each field whose schema does not imply one.
	valueByName map[string]any
}

func createFixture(t *testing.T, server *apptest.Server) fixture {
	memberClient, operatorClient, reporter := server.SignInMember(), server.SignInOperator(), server.SignInMember()
	for _, client := range []*apptest.Client{memberClient, operatorClient} {
		client.Put("/community/rule-acceptance", nil).RequireStatus(http.StatusNoContent)
	}
	productID := createResource(operatorClient, "/admin/products", apptest.JSON{
		"sku": uuid.New(), "category": "attar", "name": "Oud attar", "description": "",
		"translations": apptest.JSON{}, "price": "100.00", "stock": 1000, "images": []string{},
	})
	settings := apptest.Decode[apptest.JSON](memberClient.Get("/shop/settings"), http.StatusOK)
	orderID := createResource(memberClient.WithHeader("Idempotency-Key", uuid.NewString()), "/orders", apptest.JSON{
		"name": "Test Shopper", "phone": "01700000000", "address": "House 1, Dhaka",
		"currency": settings["currency"], "deliveryFee": settings["deliveryFee"],
		"items": []apptest.JSON{{"productId": productID, "quantity": 1, "unitPrice": "100.00"}},
	})
	postID := createResource(memberClient, "/posts", apptest.JSON{"idempotencyKey": uuid.New(), "text": "A post"})
	commentID := createResource(memberClient, "/posts/"+postID+"/comments", apptest.JSON{"idempotencyKey": uuid.New(), "text": "A comment"})
	reporter.Post("/reports", apptest.JSON{"targetId": postID, "reason": "spam"}).RequireStatus(http.StatusNoContent)
	imageID := createResource(memberClient, "/media", bytes.NewReader(apptest.EncodeImage(t)))
	wordID := createResource(operatorClient, "/admin/blocked-words", apptest.JSON{"word": rand.Text()})
	contentID := uuid.NewString()
	document := apptest.JSON{"id": contentID}
	operatorClient.Put("/admin/content/hadith/"+contentID+"/draft", apptest.JSON{"version": 0, "document": document}).RequireStatus(http.StatusOK)

	return fixture{
		number:      fixtureCount.Add(1),
		tokenByRole: map[role]string{member: memberClient.Token, operator: operatorClient.Token},
		pathIDs:     []string{productID, orderID, postID, commentID, reporter.User.ID.String(), imageID, contentID, wordID},
		valueByName: map[string]any{
			"productId": productID, "unitPrice": "100.00", "currency": settings["currency"], "deliveryFee": settings["deliveryFee"],
			"targetId": reporter.User.ID, "imageIds": imageID, "mediaId": imageID, "status": "confirmed",
			"email": reporter.User.Email, "displayName": "Test Member", "timeZone": "Asia/Dhaka", "document": document,
		},
	}
}

// createResource returns the id of what the request creates.
func createResource(client *apptest.Client, path string, body any) string {
	return apptest.Decode[struct{ ID string }](client.Post(path, body), http.StatusCreated).ID
}
