package: api
output: api.gen.go
generate:
  models: true
  echo-server: true
  strict-server: true
compatibility:
  # allOf embeds the referenced struct, so each schema is converted in one place.
  schema-merging-behavior: v1
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
  # These read multipart forms or stream their response, so httpapi registers them itself.
  exclude-operation-ids:
    - streamEvents
    - uploadFile
    - getFile
    - importUsers
    - exportVisits
    - exportBookings
