package mosque

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"time"
)

// DefaultOverpassURL is the main public Overpass instance.
const DefaultOverpassURL = "https://overpass-api.de/api/interpreter"

const (
	overpassQuery = `[out:json][timeout:900];
area["ISO3166-1"="%s"][admin_level=2]->.country;
nwr["amenity"="place_of_worship"]["religion"="muslim"](area.country);
out center;`
	// overpassTimeout exceeds the timeout in overpassQuery by the time for the download.
	overpassTimeout = 20 * time.Minute
)

var countryCodePattern = regexp.MustCompile(`^[A-Za-z]{2}$`)

// FetchCountry downloads the mosques of the country with the ISO 3166 alpha-2 code from OpenStreetMap.
func FetchCountry(ctx context.Context, overpassURL, countryCode string) (Batch, error) {
	if !countryCodePattern.MatchString(countryCode) {
		return Batch{}, fmt.Errorf("country must be a two-letter ISO 3166 code such as BD, got %q", countryCode)
	}
	ctx, cancel := context.WithTimeout(ctx, overpassTimeout)
	defer cancel()
	form := url.Values{"data": {fmt.Sprintf(overpassQuery, strings.ToUpper(countryCode))}}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, overpassURL, strings.NewReader(form.Encode()))
	if err != nil {
		return Batch{}, err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	request.Header.Set("User-Agent", "islamic-all-one/import-mosques")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return Batch{}, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return Batch{}, fmt.Errorf("the Overpass server returned %s; try again later, or use another server", response.Status)
	}
	return Parse(response.Body)
}
