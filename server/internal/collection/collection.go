// Package collection indexes and groups slices.
package collection

import (
	"github.com/google/uuid"

	"klarzeit/server/internal/database"
)

// IndexBy maps each key to the last item that has it.
func IndexBy[Key comparable, Item any](items []Item, getKey func(Item) Key) map[Key]Item {
	itemsByKey := make(map[Key]Item, len(items))
	for _, item := range items {
		itemsByKey[getKey(item)] = item
	}
	return itemsByKey
}

// GroupBy maps each key to its items, in their order.
func GroupBy[Key comparable, Item any](items []Item, getKey func(Item) Key) map[Key][]Item {
	itemsByKey := map[Key][]Item{}
	for _, item := range items {
		itemsByKey[getKey(item)] = append(itemsByKey[getKey(item)], item)
	}
	return itemsByKey
}

// CollectIDs returns the distinct ids that getID yields.
func CollectIDs[Item any](items []Item, getID func(Item) uuid.UUID) database.UUIDArray {
	var ids database.UUIDArray
	isCollected := map[uuid.UUID]bool{}
	for _, item := range items {
		if id := getID(item); !isCollected[id] {
			isCollected[id] = true
			ids = append(ids, id)
		}
	}
	return ids
}
