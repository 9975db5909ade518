package mosque

import (
	"math"

	"islamicallone/server/internal/mosque/queries"
)

const (
	// duplicateDistanceKm merges the same mosque from two sources, and its building with a node inside it.
	duplicateDistanceKm = 0.02
	// bundledErrorKm is how far a bundled position may be from the mapped one.
	bundledErrorKm = 0.2
	// renamedBundledKm is how near a row with an unrelated name must be to count as a bundled mosque.
	renamedBundledKm = 0.05
	// gridCellsPerDegree makes a cell wider than duplicateDistanceKm up to 88 degrees of latitude.
	gridCellsPerDegree = 100
)

type changeSet struct {
	inserts []queries.InsertMosquesParams
	updates []queries.UpdateMosqueParams
}

// entry is a stored mosque, or a new one, whose id is 0.
type entry struct {
	record
	id        int64
	isChanged bool
}

type gridCell struct {
	row, column int
}

// positionIndex finds entries by position. The order of entries is the order of their ids.
type positionIndex struct {
	entries       []*entry
	indexesByCell map[gridCell][]int
}

// mergeRecords returns the changes that add records to storedRows. Applying them and merging again returns none.
func mergeRecords(storedRows []queries.ListMosquesRow, records []record) changeSet {
	index := positionIndex{indexesByCell: map[gridCell][]int{}}
	var bundledEntries []entry
	for _, row := range storedRows {
		stored := entry{record: record{position{row.Lat, row.Lon}, row.Name}, id: row.ID}
		if row.IsApproximate {
			bundledEntries = append(bundledEntries, stored)
		} else {
			index.addEntry(&stored)
		}
	}
	storedCount := len(index.entries)

	for _, row := range records {
		known := index.findDuplicate(row.position)
		if known == nil {
			index.addEntry(&entry{record: row})
		} else if known.name == "" && row.name != "" {
			known.name, known.isChanged = row.name, true
		}
	}
	// A bundled mosque keeps its id and name, and takes the position of the new entry that it turns out to be.
	for _, bundled := range bundledEntries {
		if match := findBundledMatch(bundled.record, index.entries[storedCount:]); match != nil {
			match.id, match.name, match.isChanged = bundled.id, bundled.name, true
		}
	}
	return listChanges(index.entries)
}

// findBundledMatch prefers a new entry with a similar name, then the nearest.
func findBundledMatch(bundled record, newEntries []*entry) *entry {
	var match *entry
	lowestRank := math.Inf(1)
	for _, candidate := range newEntries {
		if candidate.id != 0 || math.Abs(candidate.lat-bundled.lat) > toDegrees(bundledErrorKm/earthRadiusKm) {
			continue
		}
		distanceKm := calculateDistanceKm(bundled.position, candidate.position)
		if distanceKm > bundledErrorKm {
			continue
		}
		rank := distanceKm
		switch compareNames(bundled.name, candidate.name) {
		case namesSimilar:
			rank -= bundledErrorKm
		case namesDifferent:
			if distanceKm > renamedBundledKm {
				continue
			}
		}
		if rank < lowestRank {
			match, lowestRank = candidate, rank
		}
	}
	return match
}

func listChanges(entries []*entry) changeSet {
	var changes changeSet
	for _, mosque := range entries {
		if mosque.id == 0 {
			changes.inserts = append(changes.inserts, queries.InsertMosquesParams{Lat: mosque.lat, Lon: mosque.lon, Name: mosque.name})
		} else if mosque.isChanged {
			changes.updates = append(changes.updates, queries.UpdateMosqueParams{ID: mosque.id, Lat: mosque.lat, Lon: mosque.lon, Name: mosque.name})
		}
	}
	return changes
}

func (index *positionIndex) addEntry(mosque *entry) {
	cell := getGridCell(mosque.position)
	index.indexesByCell[cell] = append(index.indexesByCell[cell], len(index.entries))
	index.entries = append(index.entries, mosque)
}

// findDuplicate returns the oldest entry within duplicateDistanceKm, not the nearest, so that a row matches the same one in every import.
func (index *positionIndex) findDuplicate(target position) *entry {
	oldestIndex := len(index.entries)
	center := getGridCell(target)
	for row := center.row - 1; row <= center.row+1; row++ {
		for column := center.column - 1; column <= center.column+1; column++ {
			for _, entryIndex := range index.indexesByCell[gridCell{row, column}] {
				if calculateDistanceKm(target, index.entries[entryIndex].position) <= duplicateDistanceKm {
					oldestIndex = min(oldestIndex, entryIndex)
				}
			}
		}
	}
	if oldestIndex == len(index.entries) {
		return nil
	}
	return index.entries[oldestIndex]
}

func getGridCell(target position) gridCell {
	return gridCell{int(math.Floor(target.lat * gridCellsPerDegree)), int(math.Floor(target.lon * gridCellsPerDegree))}
}
