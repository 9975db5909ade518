package mosque

import "math"

const (
	earthRadiusKm = 6371.0088
	// bandsPerDegree matches the definition of mosques.lat_band.
	bandsPerDegree = 50
)

type position struct {
	lat, lon float64
}

// lonRange is a closed interval of longitude.
type lonRange struct {
	west, east float64
}

func toRadians(degrees float64) float64 { return degrees * math.Pi / 180 }

func toDegrees(radians float64) float64 { return radians * 180 / math.Pi }

// calculateDistanceKm uses the haversine formula.
func calculateDistanceKm(from, to position) float64 {
	latSine := math.Sin(toRadians(to.lat-from.lat) / 2)
	lonSine := math.Sin(toRadians(to.lon-from.lon) / 2)
	haversine := latSine*latSine + math.Cos(toRadians(from.lat))*math.Cos(toRadians(to.lat))*lonSine*lonSine
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
}

func getLatBand(lat float64) int32 {
	return int32(math.Floor(lat * bandsPerDegree))
}

// listLatBands returns the bands that a circle touches.
func listLatBands(center position, radiusKm float64) []int32 {
	radiusDegrees := toDegrees(radiusKm / earthRadiusKm)
	var bands []int32
	for band := getLatBand(center.lat - radiusDegrees); band <= getLatBand(center.lat+radiusDegrees); band++ {
		bands = append(bands, band)
	}
	return bands
}

// listLonRanges returns the longitudes that a circle spans: one range, or two if it crosses the antimeridian.
func listLonRanges(center position, radiusKm float64) []lonRange {
	halfWidthSine := math.Sin(radiusKm/earthRadiusKm) / math.Cos(toRadians(center.lat))
	if halfWidthSine >= 1 {
		return []lonRange{{-180, 180}} // The circle contains a pole.
	}
	halfWidth := toDegrees(math.Asin(halfWidthSine))
	west, east := center.lon-halfWidth, center.lon+halfWidth
	switch {
	case west <= -180:
		return []lonRange{{-180, east}, {west + 360, 180}}
	case east >= 180:
		return []lonRange{{west, 180}, {-180, east - 360}}
	default:
		return []lonRange{{west, east}}
	}
}
