version: '2'
run:
  allow-parallel-runners: true
formatters:
  enable: [gci, gofmt]
  settings:
    gci:
      sections: [standard, default, localmodule]
linters:
  enable:
    - bodyclose
    - depguard
    - errorlint
    - exhaustive
    - gocritic
    - nilerr
    - revive
    - rowserrcheck
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    exhaustive:
      check: [mapliteral]
      ignore-types: '^foyer/server/(api|internal/(account|booking|events|report|visit))\.'
    depguard:
      rules:
        release-code:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - { pkg: foyer/server/dev, desc: the release must build without dev/ }
        services:
          files:
            - '**/internal/account/**'
            - '**/internal/booking/**'
            - '**/internal/report/**'
            - '**/internal/visit/**'
          deny:
            - { pkg: foyer/server/api, desc: services do not know HTTP }
            - { pkg: foyer/server/internal/httpapi, desc: services do not know HTTP }
            - { pkg: github.com/labstack, desc: services do not know HTTP }
            - { pkg: foyer/server/internal/postgres, desc: services use repository interfaces }
            - { pkg: gorm.io, desc: services use repository interfaces }
        handlers:
          files: ['**/internal/httpapi/**']
          deny:
            - { pkg: foyer/server/internal/postgres, desc: handlers call services }
            - { pkg: gorm.io, desc: handlers call services }
  exclusions:
    presets: [std-error-handling]
    rules:
      # These methods implement interfaces, which carry the documentation.
      - path: (internal/(httpapi|postgres)|dev/fakeapi)/
        linters: [revive]
        text: exported method
