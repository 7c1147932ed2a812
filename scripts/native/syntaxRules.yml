# The parser reports an unexpected token as an ERROR node, and a missing bracket as a child without text.
id: swift-syntax
language: swift
severity: error
message: Swift syntax error
rule:
  any:
    - kind: ERROR
    - has: { regex: ^$ }
      any:
        - kind: array_literal
        - kind: class_body
        - kind: computed_property
        - kind: enum_class_body
        - kind: function_body
        - kind: function_declaration
        - kind: guard_statement
        - kind: if_statement
        - kind: lambda_literal
        - kind: tuple_expression
        - kind: value_arguments
---
id: kotlin-syntax
language: kotlin
severity: error
message: Kotlin syntax error
rule:
  any:
    - kind: ERROR
    - has: { regex: ^$ }
      any:
        - kind: class_body
        - kind: control_structure_body
        - kind: function_body
        - kind: function_value_parameters
        - kind: lambda_literal
        - kind: parenthesized_expression
        - kind: primary_constructor
        - kind: value_arguments
