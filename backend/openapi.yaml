openapi: 3.0.3
info:
  title: AlPelo API
  version: 1.0.0
  description: The API of AlPelo, the shared pet health record.
paths:
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: An endpoint that needs no session and ignores the Authorization
        header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /health:
    get:
      operationId: health_retrieve
      description: Answers 200 while the database is reachable. Requests do not depend
        on Redis.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    Account:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/User'
        household_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - household_ids
      - user
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    PatchedProfileRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
          maxLength: 120
        language:
          enum:
          - es
          - en
          type: string
          x-spec-enum-id: f56e3ed2041f7ece
        accepted_policy_version:
          type: string
          minLength: 1
        is_weekly_summary_enabled:
          type: boolean
    RefreshRequest:
      type: object
      properties:
        refresh_token:
          type: string
          minLength: 1
      required:
      - refresh_token
    TokenPair:
      type: object
      properties:
        access_token:
          type: string
        refresh_token:
          type: string
      required:
      - access_token
      - refresh_token
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          maxLength: 254
        display_name:
          type: string
          maxLength: 120
        language:
          enum:
          - es
          - en
          type: string
          x-spec-enum-id: f56e3ed2041f7ece
        has_consented:
          type: boolean
          readOnly: true
        is_weekly_summary_enabled:
          type: boolean
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - display_name
      - email
      - has_consented
      - id
      - is_weekly_summary_enabled
      - language
    ApiError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
          description: In the language of Accept-Language.
        fields:
          type: object
          additionalProperties:
            type: string
        details:
          $ref: '#/components/schemas/ApiErrorDetails'
      required:
      - code
      - message
    ApiErrorDetails:
      type: object
      description: Facts about the refusal. Each error code sets its own subset.
      properties:
        limit_name:
          type: string
        limit:
          type: integer
          nullable: true
        required_plan:
          type: string
          enum:
          - free
          - standard
          - premium
          - null
          nullable: true
        given_by_name:
          type: string
        given_at:
          type: string
          format: date-time
        store_url_ios:
          type: string
        store_url_android:
          type: string
        retry_after_seconds:
          type: integer
        email:
          type: string
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
