package mosque_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
)

const nearSample = "lat=10.5&lon=20.25&radius=10"

func importContent(t *testing.T, server *apptest.Server, content string) (string, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "mosques")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return server.RunCommand("import-mosques", path)
}

func requireImport(t *testing.T, server *apptest.Server, content string) string {
	t.Helper()
	output, err := importContent(t, server, content)
	require.NoError(t, err, output)
	return output
}

func startOverpassServer(t *testing.T, handler http.HandlerFunc) string {
	overpass := httptest.NewServer(handler)
	t.Cleanup(overpass.Close)
	return overpass.URL
}

func TestImportReadsEachFormat(t *testing.T) {
	for name, content := range map[string]string{
		"CSV":             "lat,lon,name\n10.5,20.25,Şehir Camii\n",
		"spreadsheet CSV": "\uFEFFMosque list;;\r\nName;Latitude;Longitude\r\nŞehir Camii;10,5;20,25\r\n",
		"Overpass node":   `{"elements": [{"type": "node", "lat": 10.5, "lon": 20.25, "tags": {"name": "Şehir Camii"}}]}`,
		"Overpass way with outline node": `[
			{"type": "way", "center": {"lat": 10.5, "lon": 20.25}, "tags": {"name:tr": "Şehir Camii"}},
			{"type": "node", "lat": 10.51, "lon": 20.25}]`,
		"GeoJSON point": `{"features": [{"properties": {"name": "Şehir Camii"}, "geometry": {"type": "Point", "coordinates": [20.25, 10.5]}}]}`,
		"GeoJSON polygon": `{"type": "Feature", "properties": {"name": "Şehir Camii"},
			"geometry": {"type": "Polygon", "coordinates": [[[20, 10], [20.5, 10], [20.5, 11], [20, 10]]]}}`,
	} {
		t.Run(name, func(t *testing.T) {
			server := apptest.NewServer(t)

			requireImport(t, server, content)

			results := searchMosques(server, nearSample)
			require.Len(t, results, 1)
			assert.Equal(t, "10.5 20.25 Şehir Camii", fmt.Sprint(results[0].Lat, results[0].Lon, " ", results[0].Name))
		})
	}
}

func TestImportingTwiceChangesNothing(t *testing.T) {
	server := apptest.NewServer(t)
	// The second row is within 20 m of both the first and the third. The last is a bundled mosque.
	content := "lat,lon,name\n10.5,20.25,First\n10.50015,20.25,Second\n10.50025,20.25,\n41.0058,28.9768,Sultanahmet\n"
	requireImport(t, server, content)

	assert.Contains(t, requireImport(t, server, content), "0 added, 0 updated, 4 already present")
}

func TestImportNamesUnnamedMosque(t *testing.T) {
	server := apptest.NewServer(t)
	requireImport(t, server, "lat,lon,name\n10.5,20.25,\n")

	requireImport(t, server, "lat,lon,name\n10.5001,20.25,Named\n")

	assert.Equal(t, []string{"Named"}, searchNames(server, nearSample))
}

// The bundled Masjid Quba is at 24.4393, 39.6173, and 0.001 degrees of latitude are 111 m.
func TestImportDoesNotDuplicateBundledMosque(t *testing.T) {
	for name, testCase := range map[string]struct {
		rows          string
		expectedNames []string
	}{
		"similar name":         {"24.4403,39.6173,Quba Mosque", []string{"Masjid Quba"}},
		"other script":         {"24.4403,39.6173,مسجد قباء", []string{"Masjid Quba"}},
		"no name":              {"24.4403,39.6173,", []string{"Masjid Quba"}},
		"neighbour":            {"24.4403,39.6173,Neighbour Mosque", []string{"Masjid Quba", "Neighbour Mosque"}},
		"nearer neighbour too": {"24.4396,39.6173,Neighbour Mosque\n24.4403,39.6173,Quba Mosque", []string{"Neighbour Mosque", "Masjid Quba"}},
	} {
		t.Run(name, func(t *testing.T) {
			server := apptest.NewServer(t)

			requireImport(t, server, "lat,lon,name\n"+testCase.rows)

			// Masjid al-Jumu‘ah, also bundled, is 700 m away.
			assert.Equal(t, append(testCase.expectedNames, "Masjid al-Jumu‘ah"), searchNames(server, "lat=24.4393&lon=39.6173&radius=1"))
		})
	}
}

func TestImportReportsInvalidRowByLineAndKeepsOthers(t *testing.T) {
	for expectedProblem, content := range map[string]string{
		"line 3: lat must be between -90 and 90, got 95": "lat,lon,name\n10.5,20.25,Valid\n95,20,Invalid\n",
		`line 2: lon: expected a number, got "east"`:     "lat,lon,name\n10,east,Invalid\n10.5,20.25,Valid\n",
		"line 4: element has no lat and lon":             "[\n{\"lat\": 10.5, \"lon\": 20.25,\n\"tags\": {\"name\": \"Valid\"}},\n{\"type\": \"way\"}]",
	} {
		server := apptest.NewServer(t)

		output, err := importContent(t, server, content)

		require.ErrorContains(t, err, "1 invalid")
		assert.Contains(t, output, expectedProblem)
		assert.Equal(t, []string{"Valid"}, searchNames(server, nearSample))
	}
}

func TestImportRefusesUnusableFile(t *testing.T) {
	server := apptest.NewServer(t)

	for content, expectedError := range map[string]string{
		"":                      "no header row",
		"lat,lon,name\n":        "no valid mosque",
		"{\n\"elements\": [,]}": "line 2: invalid JSON",
		`{"other": []}`:         `must have "elements"`,
		`{"elements": [], "remark": "runtime error: Query timed out"}`: "incomplete",
	} {
		_, err := importContent(t, server, content)

		assert.ErrorContains(t, err, expectedError)
	}
}

func TestImportQueriesOverpassForCountry(t *testing.T) {
	server := apptest.NewServer(t)
	overpassURL := startOverpassServer(t, func(w http.ResponseWriter, r *http.Request) {
		assert.Contains(t, r.PostFormValue("data"), `area["ISO3166-1"="TD"]`)
		fmt.Fprint(w, `{"elements": [{"type": "node", "lat": 10.5, "lon": 20.25, "tags": {"name": "Fetched"}}]}`)
	})

	_, err := server.RunCommand("import-mosques", "--country", "td", "--overpass-url", overpassURL)

	require.NoError(t, err)
	assert.Equal(t, []string{"Fetched"}, searchNames(server, nearSample))
}

func TestImportReportsCountryFailure(t *testing.T) {
	server := apptest.NewServer(t)
	overpassURL := startOverpassServer(t, func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusTooManyRequests) })

	for countryCode, expectedError := range map[string]string{"TD": "429", "Chad": "two-letter"} {
		_, err := server.RunCommand("import-mosques", "--country", countryCode, "--overpass-url", overpassURL)

		assert.ErrorContains(t, err, expectedError)
	}
}
