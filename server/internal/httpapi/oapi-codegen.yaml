package: httpapi
output: server.gen.go
generate:
  gin-server: true
  strict-server: true
additional-imports:
  - package: klarzeit/server/internal/api
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
