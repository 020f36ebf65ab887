version: '2'
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, nilerr, revive, rowserrcheck, unconvert, unparam]
  exclusions:
    presets: [std-error-handling]
  settings:
    revive:
      rules:
        - name: context-as-argument
          arguments: [{ allowTypesBefore: '*testing.T,testing.TB' }]
        - name: error-naming
        - name: indent-error-flow
        - name: package-comments
        - name: receiver-naming
        - name: redefines-builtin-id
        - name: unused-parameter
    depguard:
      rules:
        gin-stays-in-httpapi:
          files: ['!**/internal/httpapi/**']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: only httpapi knows Gin
        features-do-not-import-httpapi:
          files: ['!**/internal/app/**', '!$test']
          deny:
            - pkg: klarzeit/server/internal/httpapi
              desc: imports run from httpapi to the feature packages
formatters:
  enable: [gofmt]
run:
  allow-parallel-runners: true
