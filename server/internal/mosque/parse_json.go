package mosque

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
)

type jsonPoint struct {
	Lat *float64 `json:"lat"`
	Lon *float64 `json:"lon"`
}

type jsonTags struct {
	Name        string `json:"name"`
	EnglishName string `json:"name:en"`
	ArabicName  string `json:"name:ar"`
	BanglaName  string `json:"name:bn"`
	TurkishName string `json:"name:tr"`
	Religion    string `json:"religion"`
}

type jsonGeometry struct {
	Type        string          `json:"type"`
	Coordinates json.RawMessage `json:"coordinates"`
}

// jsonElement has the fields of an Overpass element and of a GeoJSON feature.
type jsonElement struct {
	jsonPoint
	Type       string        `json:"type"`
	Name       string        `json:"name"`
	Center     jsonPoint     `json:"center"`
	Tags       *jsonTags     `json:"tags"`
	Geometry   *jsonGeometry `json:"geometry"`
	Properties *jsonTags     `json:"properties"`
}

func parseJSON(content []byte) (Batch, error) {
	elements, err := listJSONElements(content)
	if syntaxError, ok := errors.AsType[*json.SyntaxError](err); ok {
		return Batch{}, fmt.Errorf("line %d: invalid JSON: %w", 1+countLineBreaks(content[:syntaxError.Offset]), err)
	}
	if err != nil {
		return Batch{}, err
	}
	var batch Batch
	line, offset := 1, 0
	for _, text := range elements {
		// A RawMessage is a verbatim copy, so its next occurrence is where it starts.
		start := offset + bytes.Index(content[offset:], text)
		line += countLineBreaks(content[offset:start])
		batch.addJSONElement(line, text)
		line += countLineBreaks(text)
		offset = start + len(text)
	}
	return batch, nil
}

func listJSONElements(content []byte) ([]json.RawMessage, error) {
	if bytes.HasPrefix(bytes.TrimSpace(content), []byte("[")) {
		var elements []json.RawMessage
		err := json.Unmarshal(content, &elements)
		return elements, err
	}
	var document struct {
		Type     string            `json:"type"`
		Remark   string            `json:"remark"`
		Elements []json.RawMessage `json:"elements"`
		Features []json.RawMessage `json:"features"`
	}
	if err := json.Unmarshal(content, &document); err != nil {
		return nil, err
	}
	switch {
	// Overpass reports a timeout with status 200 and a partial result.
	case strings.Contains(document.Remark, "error"):
		return nil, fmt.Errorf("the Overpass result is incomplete: %s", document.Remark)
	case document.Elements != nil:
		return document.Elements, nil
	case document.Features != nil:
		return document.Features, nil
	case document.Type == "Feature":
		return []json.RawMessage{bytes.TrimSpace(content)}, nil
	default:
		return nil, errors.New(`JSON must have "elements" (Overpass) or "features" (GeoJSON)`)
	}
}

func (batch *Batch) addJSONElement(line int, text json.RawMessage) {
	var element jsonElement
	if err := json.Unmarshal(text, &element); err != nil {
		batch.addRow(line, record{}, err)
		return
	}
	if element.Type == "node" && element.Tags == nil {
		return // The node is a corner of a building's outline.
	}
	tags := cmp.Or(element.Tags, element.Properties, &jsonTags{})
	location, err := element.getPosition()
	if tags.Religion != "" && !strings.Contains(strings.ToLower(tags.Religion), "muslim") {
		err = fmt.Errorf("religion must be muslim, got %q", tags.Religion)
	}
	name := cmp.Or(tags.Name, tags.EnglishName, tags.ArabicName, tags.BanglaName, tags.TurkishName, element.Name)
	batch.addRow(line, record{location, name}, err)
}

func (element jsonElement) getPosition() (position, error) {
	if element.Geometry != nil {
		return element.Geometry.getCenter()
	}
	for _, point := range []jsonPoint{element.jsonPoint, element.Center} {
		if point.Lat != nil && point.Lon != nil {
			return position{*point.Lat, *point.Lon}, nil
		}
	}
	return position{}, errors.New(`element has no lat and lon, center or geometry; end an Overpass query with "out center"`)
}

// getCenter returns the centre of the bounding box, which is also what Overpass calls center.
func (geometry jsonGeometry) getCenter() (position, error) {
	var coordinates any
	if err := json.Unmarshal(geometry.Coordinates, &coordinates); err != nil {
		return position{}, fmt.Errorf("geometry of type %q has no coordinates", geometry.Type)
	}
	vertices := listVertices(coordinates)
	if len(vertices) == 0 {
		return position{}, errors.New("geometry.coordinates must hold [lon, lat] numbers")
	}
	southWest, northEast := vertices[0], vertices[0]
	for _, vertex := range vertices {
		southWest = position{min(southWest.lat, vertex.lat), min(southWest.lon, vertex.lon)}
		northEast = position{max(northEast.lat, vertex.lat), max(northEast.lon, vertex.lon)}
	}
	return position{(southWest.lat + northEast.lat) / 2, (southWest.lon + northEast.lon) / 2}, nil
}

// listVertices flattens GeoJSON coordinates of any depth.
func listVertices(coordinates any) []position {
	items, _ := coordinates.([]any)
	if len(items) >= 2 {
		lon, isLonNumber := items[0].(float64)
		lat, isLatNumber := items[1].(float64)
		if isLonNumber && isLatNumber {
			return []position{{lat, lon}}
		}
	}
	var vertices []position
	for _, item := range items {
		vertices = append(vertices, listVertices(item)...)
	}
	return vertices
}

func countLineBreaks(text []byte) int {
	return bytes.Count(text, []byte("\n"))
}
