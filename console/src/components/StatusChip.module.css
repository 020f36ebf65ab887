.chip {
  display: inline-flex;
  align-items: center;
  gap: 5px;
  max-width: 100%;
  min-height: 24px;
  padding: 3px 10px;
  border-radius: 12px;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  line-height: 1.25;
  text-align: start;
  vertical-align: middle;
}
