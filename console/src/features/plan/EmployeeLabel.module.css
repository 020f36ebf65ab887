.label {
  display: flex;
  align-items: flex-start;
  gap: 8px;
  min-width: 0;
}

.text {
  min-width: 0;
  line-height: 1.25;
}

.name {
  display: -webkit-box;
  overflow: hidden;
  font-weight: 600;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.detail {
  overflow: hidden;
  color: var(--kz-secondary-text);
  font-size: var(--mantine-font-size-xs);
  text-overflow: ellipsis;
  white-space: nowrap;
}
