package mosque_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/mosque"
)

func searchMosques(server *apptest.Server, query string) []mosque.Mosque {
	return apptest.Decode[[]mosque.Mosque](server.NewGuest().Get("/mosques?"+query), http.StatusOK)
}

func searchNames(server *apptest.Server, query string) []string {
	names := []string{}
	for _, result := range searchMosques(server, query) {
		names = append(names, result.Name)
	}
	return names
}

func insertMosques(t *testing.T, server *apptest.Server, source string) {
	t.Helper()
	_, err := server.Pool.Exec(t.Context(), "INSERT INTO mosques (lat, lon, name) "+source)
	require.NoError(t, err)
}

// A degree of latitude is 111.2 km. At 60 degrees north, a degree of longitude is half of that.
func TestSearchOrdersByDistanceOnSphere(t *testing.T) {
	server := apptest.NewServer(t)
	insertMosques(t, server, "VALUES (60.02, 10, '2.2 km'), (60, 10.03, '1.7 km'), (59.99, 10, '1.1 km')")

	assert.Equal(t, []string{"1.1 km", "1.7 km", "2.2 km"}, searchNames(server, "lat=60&lon=10&radius=5"))
}

func TestSearchWidensRadiusBy800Metres(t *testing.T) {
	server := apptest.NewServer(t)
	insertMosques(t, server, "VALUES (10.016, 10, '1.78 km'), (9.9836, 10, '1.82 km'), (10.013, 10.013, 'corner of the box')")

	assert.Equal(t, []string{"1.78 km"}, searchNames(server, "lat=10&lon=10&radius=1"))
}

func TestSearchReturnsNearest200(t *testing.T) {
	server := apptest.NewServer(t)
	insertMosques(t, server, "SELECT 10 + number * 0.0001, 10, number FROM generate_series(300, 1, -1) AS number")

	names := searchNames(server, "lat=10&lon=10&radius=10")

	require.Len(t, names, 200)
	assert.Equal(t, "200", names[199])
}

func TestSearchCrossesAntimeridian(t *testing.T) {
	server := apptest.NewServer(t)
	insertMosques(t, server, "VALUES (-16.8, 179.95, 'far west'), (-16.8, 179.99, 'west'), (-16.8, -179.98, 'east')")

	assert.Equal(t, []string{"west", "east", "far west"}, searchNames(server, "lat=-16.8&lon=179.99&radius=10"))
	assert.Equal(t, []string{"east", "west", "far west"}, searchNames(server, "lat=-16.8&lon=-179.99&radius=10"))
}

func TestSearchCrossesPole(t *testing.T) {
	server := apptest.NewServer(t)
	insertMosques(t, server, "VALUES (89.98, -170, 'opposite side')")

	assert.Equal(t, []string{"opposite side"}, searchNames(server, "lat=89.98&lon=10&radius=5"))
}

func TestSearchWithoutResultsReturnsEmptyArray(t *testing.T) {
	assert.JSONEq(t, "[]", string(apptest.NewServer(t).NewGuest().Get("/mosques?lat=0&lon=0&radius=1").Body))
}

func TestSearchNamesInvalidParameter(t *testing.T) {
	guest := apptest.NewServer(t).NewGuest()

	for query, expectedParameter := range map[string]string{
		"lat=NaN&lon=0&radius=1": "lat", "lat=0&lon=nan&radius=1": "lon", "lat=0&lon=0&radius=NaN": "radius",
		"lat=90.1&lon=0&radius=1": "lat", "lat=0&lon=-Inf&radius=1": "lon", "lat=north&lon=0&radius=1": "lat",
		"lat=0&lon=0&radius=0.9": "radius", "lat=0&lon=0&radius=11": "radius", "lat=0&radius=1": "lon",
	} {
		apiError := guest.Get("/mosques?"+query).RequireError(http.StatusBadRequest, "invalid_request")

		assert.Contains(t, apiError.Message, "query."+expectedParameter+":")
	}
}

func TestLogsHoldNoCoordinates(t *testing.T) {
	server := apptest.NewServer(t)

	searchMosques(server, "lat=23.7654321&lon=90.1234567&radius=1")

	assert.Contains(t, server.ReadLogs(), "GET /mosques")
	assert.NotContains(t, server.ReadLogs(), "23.7654321")
}

func TestBundledMosquesCoverMainCities(t *testing.T) {
	server := apptest.NewServer(t)

	assert.GreaterOrEqual(t, server.CountRows("mosques"), 150)
	for city, query := range map[string]string{
		"Dhaka": "lat=23.73&lon=90.39", "Chattogram": "lat=22.34&lon=91.83", "Sylhet": "lat=24.90&lon=91.87",
		"Istanbul": "lat=41.01&lon=28.95", "Ankara": "lat=39.92&lon=32.85", "Makkah": "lat=21.43&lon=39.83",
		"Madinah": "lat=24.47&lon=39.61", "Cairo": "lat=30.06&lon=31.25", "London": "lat=51.51&lon=-0.13",
	} {
		assert.NotEmpty(t, searchMosques(server, query+"&radius=5"), city)
	}
}
