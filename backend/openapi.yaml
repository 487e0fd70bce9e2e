openapi: 3.0.3
info:
  title: AlPelo API
  version: 1.0.0
  description: The API of AlPelo, the shared pet health record.
paths:
  /auth/apple:
    post:
      operationId: auth_apple_create
      description: An endpoint that needs no session and ignores the Authorization
        header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/code:
    post:
      operationId: auth_code_create
      description: Emails a six-digit code. The answer does not reveal whether the
        account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/google:
    post:
      operationId: auth_google_create
      description: An endpoint that needs no session and ignores the Authorization
        header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProviderSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/nonce:
    post:
      operationId: auth_nonce_create
      description: Starts a sign-in with Apple or Google.
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Nonce'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: 401 `account_deleted` tells the phone to erase the account's data.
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
  /auth/verify:
    post:
      operationId: auth_verify_create
      description: Exchanges an emailed code for a session, creating the account on
        first use.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /catalog:
    get:
      operationId: catalog_retrieve
      description: An endpoint that needs no session and ignores the Authorization
        header.
      tags:
      - catalog
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Catalog'
          description: ''
        '304':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /clinics:
    post:
      operationId: clinics_create
      description: All four routes, for a record whose POST names its household.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      tags:
      - clinics
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClinicRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clinic'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /clinics/{id}:
    patch:
      operationId: clinics_partial_update
      description: All four routes, for a record whose POST names its household.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clinics
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedClinicRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clinic'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: clinics_destroy
      description: All four routes, for a record whose POST names its household.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clinics
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clinic'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /clinics/{id}/restore:
    post:
      operationId: clinics_restore_create
      description: All four routes, for a record whose POST names its household.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clinics
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clinic'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /dewormings:
    post:
      operationId: dewormings_create
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      tags:
      - dewormings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DewormingRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deworming'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /dewormings/{id}:
    patch:
      operationId: dewormings_partial_update
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dewormings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDewormingRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deworming'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: dewormings_destroy
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dewormings
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deworming'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /dewormings/{id}/restore:
    post:
      operationId: dewormings_restore_create
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dewormings
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deworming'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /documents:
    post:
      operationId: documents_create
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /documents/{id}:
    patch:
      operationId: documents_partial_update
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDocumentRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: documents_destroy
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /documents/{id}/restore:
    post:
      operationId: documents_restore_create
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /doses/{id}/give:
    post:
      operationId: doses_give_create
      description: Record the dose as given. A 200 always means that the caller is
        its giver.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - doses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GiveDoseRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dose'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /doses/{id}/skip:
    post:
      operationId: doses_skip_create
      description: Finds and locks the record in the URL. It has no routes; subclasses
        add theirs.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - doses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SkipDoseRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dose'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /doses/{id}/undo:
    post:
      operationId: doses_undo_create
      description: Finds and locks the record in the URL. It has no routes; subclasses
        add theirs.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - doses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UndoDoseRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dose'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /expenses:
    post:
      operationId: expenses_create
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExpenseRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /expenses/{id}:
    patch:
      operationId: expenses_partial_update
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedExpenseRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: expenses_destroy
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /expenses/{id}/restore:
    post:
      operationId: expenses_restore_create
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /feedback:
    post:
      operationId: feedback_create
      description: Stores the message and emails it to the team in the background.
      tags:
      - feedback
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeedbackRequest'
        required: true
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
  /feeding-slots:
    post:
      operationId: feeding_slots_create
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      tags:
      - feeding-slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeedingSlotRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedingSlot'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /feeding-slots/{id}:
    patch:
      operationId: feeding_slots_partial_update
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - feeding-slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFeedingSlotRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedingSlot'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: feeding_slots_destroy
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - feeding-slots
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedingSlot'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /feeding-slots/{id}/restore:
    post:
      operationId: feeding_slots_restore_create
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - feeding-slots
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedingSlot'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /files:
    post:
      operationId: files_create
      tags:
      - files
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/FileUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredFile'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /files/{key}:
    get:
      operationId: files_retrieve
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
            image/webp:
              schema:
                type: string
                format: binary
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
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
  /households:
    post:
      operationId: households_create
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HouseholdRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /households/{id}:
    patch:
      operationId: households_partial_update
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedHouseholdRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: households_destroy
      description: Deletes the household with its rows and files, for good. Only for
        its `owner_id`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - households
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
  /households/{id}/active-pets:
    post:
      operationId: households_active_pets_create
      description: Keeps `pet_ids` active and makes the other unarchived pets read-only.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PetSelectionRequest'
        required: true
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
  /households/{id}/expense-totals:
    get:
      operationId: households_expense_totals_list
      description: Returns the totals by pet, month and category. Any role can, if
        the plan has them.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - households
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/MonthlyTotal'
          description: ''
        '304':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /households/{id}/purchases:
    post:
      operationId: households_purchases_create
      description: |-
        Verifies a receipt with its store and updates the plan. Repeating it is harmless.

        400 `receipt_invalid`, 409 `purchase_of_other_household`, 503 `store_unavailable`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Subscription'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /households/{id}/subscription:
    get:
      operationId: households_subscription_retrieve
      description: Returns the subscription that pays for the household or waits for
        a payment, if any.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - households
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SubscriptionState'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /households/{id}/transfer:
    post:
      operationId: households_transfer_create
      description: Makes another member the household's `owner_id`. Only for the current
        one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /invites:
    get:
      operationId: invites_list
      description: Lists a household's pending invites, newest first.
      parameters:
      - in: query
        name: household_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Invite'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: invites_create
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedInvite'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /invites/{id}:
    get:
      operationId: invites_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: invites_destroy
      description: Cancels the invite. 409 `invite_used` if someone has accepted it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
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
  /invites/accept:
    post:
      operationId: invites_accept_create
      description: |-
        Joins the invite's household.

        Refusals: 403 `plan_limit_reached`, 404 `invite_not_found`, 409 `already_member`, and 410
        `invite_expired`, `invite_used` or `invite_cancelled`.
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteTokenRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /invites/preview:
    post:
      operationId: invites_preview_create
      description: Describes an invite without consuming it, or answers as `/invites/accept`
        would.
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteTokenRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePreview'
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
    delete:
      operationId: me_destroy
      description: Deletes the account. 409 ownership_transfer_required while it owns
        a household.
      tags:
      - me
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
  /memberships/{id}:
    patch:
      operationId: memberships_partial_update
      description: PATCH and DELETE. A subclass overrides the `*_record` methods to
        call its services.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMembershipRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: memberships_destroy
      description: PATCH and DELETE. A subclass overrides the `*_record` methods to
        call its services.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /pets:
    post:
      operationId: pets_create
      description: All four routes, for a record whose POST names its household.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      tags:
      - pets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PetRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pet'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /pets/{id}:
    patch:
      operationId: pets_partial_update
      description: All four routes, for a record whose POST names its household.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPetRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pet'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: pets_destroy
      description: All four routes, for a record whose POST names its household.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pets
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pet'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /pets/{id}/book:
    get:
      operationId: pets_book_retrieve
      description: Returns the pet's book. Any role can, if the plan has it or the
        launch gift applies.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pets
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Book'
          description: ''
        '304':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /pets/{id}/restore:
    post:
      operationId: pets_restore_create
      description: All four routes, for a record whose POST names its household.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pets
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pet'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /reports:
    post:
      operationId: reports_create
      description: Starts a PDF in the language of Accept-Language. Any role can,
        if the plan has it.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /reports/{id}:
    get:
      operationId: reports_retrieve
      description: Poll until `status` is `ready` or `failed`. 404 after `expires_at`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /reports/{id}/pdf:
    get:
      operationId: reports_pdf_retrieve
      description: 409 `report_not_ready` unless `status` is `ready`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /stamps:
    post:
      operationId: stamps_create
      description: Claims a milestone or corrects its date. A stamp is never withdrawn.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      tags:
      - stamps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StampRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stamp'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /stamps/{id}:
    patch:
      operationId: stamps_partial_update
      description: Claims a milestone or corrects its date. A stamp is never withdrawn.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stamps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedStampRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stamp'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sync:
    get:
      operationId: sync_retrieve
      parameters:
      - in: query
        name: household_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: string
        description: The `cursor` of the previous page.
      tags:
      - sync
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /treatments:
    post:
      operationId: treatments_create
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      tags:
      - treatments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TreatmentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Treatment'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /treatments/{id}:
    patch:
      operationId: treatments_partial_update
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - treatments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTreatmentRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Treatment'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: treatments_destroy
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - treatments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Treatment'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /treatments/{id}/restore:
    post:
      operationId: treatments_restore_create
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - treatments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Treatment'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /vaccines:
    post:
      operationId: vaccines_create
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      tags:
      - vaccines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VaccineRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vaccine'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /vaccines/{id}:
    patch:
      operationId: vaccines_partial_update
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vaccines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedVaccineRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vaccine'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: vaccines_destroy
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vaccines
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vaccine'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /vaccines/{id}/restore:
    post:
      operationId: vaccines_restore_create
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vaccines
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vaccine'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /vet-links:
    get:
      operationId: vet_links_list
      description: Lists a household's unexpired, unrevoked links, newest first.
      parameters:
      - in: query
        name: household_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vet-links
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/VetLink'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: vet_links_create
      description: 403 `plan_limit_reached` for a scope, `days` or link count beyond
        the plan.
      tags:
      - vet-links
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VetLinkRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedVetLink'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /vet-links/{id}:
    delete:
      operationId: vet_links_destroy
      description: Revokes the link. Repeating the request changes nothing.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vet-links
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
  /visits:
    post:
      operationId: visits_create
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /visits/{id}:
    patch:
      operationId: visits_partial_update
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedVisitRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: visits_destroy
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /visits/{id}/restore:
    post:
      operationId: visits_restore_create
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /weights:
    post:
      operationId: weights_create
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      tags:
      - weights
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WeightRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Weight'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /weights/{id}:
    patch:
      operationId: weights_partial_update
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - weights
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedWeightRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Weight'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: weights_destroy
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - weights
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Weight'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /weights/{id}/restore:
    post:
      operationId: weights_restore_create
      description: All four routes, for a record whose POST names its pet. An inactive
        pet is read-only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A request with a key that was already applied only returns the
          current row.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - weights
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Weight'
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
    AppleSignInRequest:
      type: object
      properties:
        identity_token:
          type: string
          minLength: 1
        nonce:
          type: string
          minLength: 1
        email_code:
          type: string
          minLength: 1
          description: Answers 409 email_code_required.
        authorization_code:
          type: string
        display_name:
          type: string
      required:
      - identity_token
      - nonce
    Book:
      type: object
      description: The chapters of a pet's book, each oldest first.
      properties:
        moments:
          type: array
          items:
            $ref: '#/components/schemas/Stamp'
          description: The milestones and birthdays.
        vaccines:
          type: array
          items:
            $ref: '#/components/schemas/Vaccine'
        weights:
          type: array
          items:
            $ref: '#/components/schemas/Weight'
      required:
      - moments
      - vaccines
      - weights
    Catalog:
      type: object
      properties:
        vaccine_groups:
          type: array
          items:
            $ref: '#/components/schemas/VaccineGroup'
        vaccine_schedule:
          type: array
          items:
            $ref: '#/components/schemas/VaccineScheduleEntry'
        plans:
          type: array
          items:
            $ref: '#/components/schemas/PlanDefinition'
        stamps:
          type: array
          items:
            $ref: '#/components/schemas/StampDefinition'
        stamp_rules:
          type: array
          items:
            $ref: '#/components/schemas/StampRule'
        stamp_slots:
          type: array
          items:
            $ref: '#/components/schemas/StampSlots'
        themes:
          type: array
          items:
            $ref: '#/components/schemas/Theme'
        decorations:
          type: array
          items:
            $ref: '#/components/schemas/Decoration'
        launch_gift_ends_at:
          type: string
          format: date-time
        policy_version:
          type: string
      required:
      - decorations
      - launch_gift_ends_at
      - plans
      - policy_version
      - stamp_rules
      - stamp_slots
      - stamps
      - themes
      - vaccine_groups
      - vaccine_schedule
    CategoryAmounts:
      type: object
      properties:
        food:
          type: integer
        vet:
          type: integer
        medicine:
          type: integer
        grooming:
          type: integer
        accessories:
          type: integer
        other:
          type: integer
      required:
      - accessories
      - food
      - grooming
      - medicine
      - other
      - vet
    Clinic:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deleted_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        name:
          type: string
          maxLength: 120
        phone:
          type: string
          description: In E.164 format.
          pattern: ^\+[1-9][0-9]{6,14}$
        emergency:
          type: boolean
      required:
      - created_at
      - created_by
      - deleted_at
      - emergency
      - household_id
      - id
      - name
      - phone
      - version
    ClinicRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        phone:
          type: string
          minLength: 1
          description: In E.164 format.
          pattern: ^\+[1-9][0-9]{6,14}$
        emergency:
          type: boolean
      required:
      - household_id
      - id
      - name
      - phone
    CodeSignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
      required:
      - code
      - email
    CreatedInvite:
      type: object
      properties:
        invite:
          $ref: '#/components/schemas/Invite'
        url:
          type: string
          readOnly: true
          description: No later response repeats it.
      required:
      - invite
      - url
    CreatedVetLink:
      type: object
      properties:
        link:
          $ref: '#/components/schemas/VetLink'
        url:
          type: string
          readOnly: true
          description: No later response repeats it.
      required:
      - link
      - url
    Decoration:
      type: object
      properties:
        code:
          enum:
          - bandana
          - bow_tie
          - butterflies
          - crown
          - flower_crown
          - party_hat
          - vueltiao_hat
          type: string
          x-spec-enum-id: 8f7d2300bd9984d5
        name:
          $ref: '#/components/schemas/LocalizedText'
      required:
      - code
      - name
    Deworming:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deleted_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        pet_id:
          type: string
          format: uuid
        product:
          type: string
          maxLength: 120
        deworming_type:
          enum:
          - internal
          - external
          - both
          type: string
          x-spec-enum-id: c39f8d1e5a5c296c
        batch:
          type: string
          maxLength: 120
        given_on:
          type: string
          format: date
        next_on:
          type: string
          format: date
          nullable: true
        is_dismissed:
          type: boolean
      required:
      - batch
      - created_at
      - created_by
      - deleted_at
      - deworming_type
      - given_on
      - household_id
      - id
      - is_dismissed
      - next_on
      - pet_id
      - product
      - version
    DewormingRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        product:
          type: string
          minLength: 1
          maxLength: 120
        deworming_type:
          enum:
          - internal
          - external
          - both
          type: string
          x-spec-enum-id: c39f8d1e5a5c296c
        batch:
          type: string
          maxLength: 120
        given_on:
          type: string
          format: date
        next_on:
          type: string
          format: date
          nullable: true
        is_dismissed:
          type: boolean
      required:
      - deworming_type
      - given_on
      - id
      - pet_id
      - product
    Document:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deleted_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        pet_id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
        type:
          enum:
          - record
          - lab
          - prescription
          - other
          type: string
          x-spec-enum-id: 63fa9f9b5334916e
        file_key:
          type: string
          format: uuid
        pages:
          type: integer
          readOnly: true
          nullable: true
        bytes:
          type: integer
          readOnly: true
      required:
      - bytes
      - created_at
      - created_by
      - deleted_at
      - file_key
      - household_id
      - id
      - pages
      - pet_id
      - title
      - type
      - version
    DocumentRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        type:
          enum:
          - record
          - lab
          - prescription
          - other
          type: string
          x-spec-enum-id: 63fa9f9b5334916e
        file_key:
          type: string
          format: uuid
      required:
      - file_key
      - id
      - pet_id
      - title
      - type
    Dose:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deleted_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        pet_id:
          type: string
          format: uuid
        treatment_id:
          type: string
          format: uuid
          readOnly: true
        given_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        skipped_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        due_at:
          type: string
          format: date-time
          readOnly: true
        given_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        given_medicine:
          type: string
          readOnly: true
        given_dose:
          type: string
          readOnly: true
        skipped_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        skip_reason:
          type: string
          readOnly: true
      required:
      - created_at
      - created_by
      - deleted_at
      - due_at
      - given_at
      - given_by
      - given_dose
      - given_medicine
      - household_id
      - id
      - pet_id
      - skip_reason
      - skipped_at
      - skipped_by
      - treatment_id
      - version
    Expense:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deleted_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        pet_id:
          type: string
          format: uuid
        'on':
          type: string
          format: date
        amount_cop:
          type: integer
          maximum: 2000000000
          minimum: 1
        category:
          enum:
          - food
          - vet
          - medicine
          - grooming
          - accessories
          - other
          type: string
          x-spec-enum-id: 903c454f14143b6d
        note:
          type: string
          maxLength: 5000
      required:
      - amount_cop
      - category
      - created_at
      - created_by
      - deleted_at
      - household_id
      - id
      - note
      - 'on'
      - pet_id
      - version
    ExpenseRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        'on':
          type: string
          format: date
        amount_cop:
          type: integer
          maximum: 2000000000
          minimum: 1
        category:
          enum:
          - food
          - vet
          - medicine
          - grooming
          - accessories
          - other
          type: string
          x-spec-enum-id: 903c454f14143b6d
        note:
          type: string
          maxLength: 5000
      required:
      - amount_cop
      - category
      - id
      - 'on'
      - pet_id
    FeedbackRequest:
      type: object
      properties:
        topic:
          enum:
          - idea
          - problem
          - other
          type: string
          x-spec-enum-id: 5309a6b0ca03e097
        message:
          type: string
          minLength: 1
          maxLength: 5000
        app_version:
          type: string
          maxLength: 40
        platform:
          type: string
          maxLength: 40
      required:
      - message
    FeedingSlot:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deleted_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        pet_id:
          type: string
          format: uuid
        time:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          example: 08:00
        food:
          type: string
          maxLength: 120
        amount:
          type: string
          maxLength: 120
      required:
      - amount
      - created_at
      - created_by
      - deleted_at
      - food
      - household_id
      - id
      - pet_id
      - time
      - version
    FeedingSlotRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        time:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          example: 08:00
        food:
          type: string
          minLength: 1
          maxLength: 120
        amount:
          type: string
          maxLength: 120
      required:
      - food
      - id
      - pet_id
      - time
    FileUploadRequest:
      type: object
      properties:
        household_id:
          type: string
          format: uuid
        key:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
      - household_id
      - key
    GiveDoseRequest:
      type: object
      properties:
        given_at:
          type: string
          format: date-time
          description: 'The actual time of a dose that is entered late. Default: now.'
        is_skip_confirmed:
          type: boolean
          description: The user's confirmation after `dose_skipped`.
        confirmed_given_at:
          type: string
          format: date-time
          description: 'The user''s confirmation after `dose_interval_too_short`:
            its `given_at`.'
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
    Household:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deleted_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        name:
          type: string
          maxLength: 120
        country:
          type: string
          pattern: ^[A-Z]{2}$
        time_zone:
          type: string
        owner_id:
          type: string
          format: uuid
          readOnly: true
        theme:
          type: string
          maxLength: 32
        decoration:
          type: string
          maxLength: 32
        plan:
          enum:
          - free
          - standard
          - premium
          type: string
          x-spec-enum-id: 95bc57b0ea4535fa
          readOnly: true
        plan_expires_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        needs_pet_selection:
          type: boolean
          readOnly: true
      required:
      - country
      - created_at
      - created_by
      - decoration
      - deleted_at
      - household_id
      - id
      - name
      - needs_pet_selection
      - owner_id
      - plan
      - plan_expires_at
      - theme
      - time_zone
      - version
    HouseholdRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        country:
          type: string
          minLength: 1
          pattern: ^[A-Z]{2}$
        time_zone:
          type: string
          minLength: 1
        theme:
          type: string
          minLength: 1
          maxLength: 32
        decoration:
          type: string
          maxLength: 32
      required:
      - id
      - name
    Invite:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        household_id:
          type: string
          format: uuid
        role:
          enum:
          - owner
          - recorder
          - viewer
          type: string
          x-spec-enum-id: 2c8be7eb6b305433
        invitee_name:
          type: string
          maxLength: 120
        membership_ends_at:
          type: string
          format: date-time
          nullable: true
        status:
          enum:
          - pending
          - used
          - cancelled
          - expired
          type: string
          x-spec-enum-id: 01057cc59f315c67
          readOnly: true
        expires_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
        used_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - created_by
      - expires_at
      - household_id
      - id
      - invitee_name
      - membership_ends_at
      - role
      - status
      - used_by
    InvitePreview:
      type: object
      properties:
        household_name:
          type: string
        inviter_name:
          type: string
        role:
          enum:
          - owner
          - recorder
          - viewer
          type: string
          x-spec-enum-id: 2c8be7eb6b305433
        membership_ends_at:
          type: string
          format: date-time
          nullable: true
      required:
      - household_name
      - inviter_name
      - membership_ends_at
      - role
    InviteRequest:
      type: object
      properties:
        household_id:
          type: string
          format: uuid
        role:
          enum:
          - owner
          - recorder
          - viewer
          type: string
          x-spec-enum-id: 2c8be7eb6b305433
        invitee_name:
          type: string
          maxLength: 120
        membership_ends_at:
          type: string
          format: date-time
          nullable: true
      required:
      - household_id
      - role
    InviteTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - token
    LocalizedText:
      type: object
      properties:
        es:
          type: string
        en:
          type: string
      required:
      - en
      - es
    Membership:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        household_id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deleted_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        user_id:
          type: string
          format: uuid
          readOnly: true
        role:
          enum:
          - owner
          - recorder
          - viewer
          type: string
          x-spec-enum-id: 2c8be7eb6b305433
        ends_at:
          type: string
          format: date-time
          nullable: true
        display_name:
          type: string
          readOnly: true
        joined_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - created_by
      - deleted_at
      - display_name
      - ends_at
      - household_id
      - id
      - joined_at
      - role
      - user_id
      - version
    MonthlyTotal:
      type: object
      properties:
        pet_id:
          type: string
          format: uuid
        month:
          type: string
          format: date
          description: The first day of the month.
        expense_count:
          type: integer
        amounts_cop:
          $ref: '#/components/schemas/CategoryAmounts'
      required:
      - amounts_cop
      - expense_count
      - month
      - pet_id
    Nonce:
      type: object
      properties:
        nonce:
          type: string
          description: Sent back to this API with the identity token.
        nonce_hash:
          type: string
          description: Given to Apple or Google as their nonce.
      required:
      - nonce
      - nonce_hash
    PatchedClinicRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        phone:
          type: string
          minLength: 1
          description: In E.164 format.
          pattern: ^\+[1-9][0-9]{6,14}$
        emergency:
          type: boolean
    PatchedDewormingRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        product:
          type: string
          minLength: 1
          maxLength: 120
        deworming_type:
          enum:
          - internal
          - external
          - both
          type: string
          x-spec-enum-id: c39f8d1e5a5c296c
        batch:
          type: string
          maxLength: 120
        given_on:
          type: string
          format: date
        next_on:
          type: string
          format: date
          nullable: true
        is_dismissed:
          type: boolean
    PatchedDocumentRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        type:
          enum:
          - record
          - lab
          - prescription
          - other
          type: string
          x-spec-enum-id: 63fa9f9b5334916e
        file_key:
          type: string
          format: uuid
    PatchedExpenseRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        'on':
          type: string
          format: date
        amount_cop:
          type: integer
          maximum: 2000000000
          minimum: 1
        category:
          enum:
          - food
          - vet
          - medicine
          - grooming
          - accessories
          - other
          type: string
          x-spec-enum-id: 903c454f14143b6d
        note:
          type: string
          maxLength: 5000
    PatchedFeedingSlotRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        time:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          example: 08:00
        food:
          type: string
          minLength: 1
          maxLength: 120
        amount:
          type: string
          maxLength: 120
    PatchedHouseholdRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        country:
          type: string
          minLength: 1
          pattern: ^[A-Z]{2}$
        time_zone:
          type: string
          minLength: 1
        theme:
          type: string
          minLength: 1
          maxLength: 32
        decoration:
          type: string
          maxLength: 32
    PatchedMembershipRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        role:
          enum:
          - owner
          - recorder
          - viewer
          type: string
          x-spec-enum-id: 2c8be7eb6b305433
        ends_at:
          type: string
          format: date-time
          nullable: true
    PatchedPetRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        species:
          enum:
          - dog
          - cat
          - rabbit
          - guinea_pig
          - hamster
          - bird
          - turtle
          - fish
          - horse
          - ferret
          - squirrel
          - reptile
          - other
          type: string
          x-spec-enum-id: ac985c5b1645684a
        sex:
          enum:
          - male
          - female
          - unknown
          type: string
          x-spec-enum-id: 46ce974ef6007e24
        birth_date:
          type: string
          format: date
          nullable: true
        is_birth_date_estimated:
          type: boolean
        breed:
          type: string
          maxLength: 120
        color:
          type: string
          maxLength: 120
        is_neutered:
          type: boolean
        microchip_number:
          type: string
          maxLength: 120
        photo_key:
          type: string
          format: uuid
          nullable: true
        rescued:
          type: boolean
        allergies:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          maxItems: 50
        allergies_added:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          writeOnly: true
          maxItems: 50
        allergies_removed:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          writeOnly: true
          maxItems: 50
        conditions:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          maxItems: 50
        conditions_added:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          writeOnly: true
          maxItems: 50
        conditions_removed:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          writeOnly: true
          maxItems: 50
        active:
          type: boolean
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
    PatchedStampRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          maxLength: 64
        awarded_at:
          type: string
          format: date-time
    PatchedTreatmentRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        medicine:
          type: string
          minLength: 1
          maxLength: 120
        dose:
          type: string
          minLength: 1
          maxLength: 120
        route:
          enum:
          - oral
          - topical
          - injection
          - other
          type: string
          x-spec-enum-id: 7abd62bd1765d76b
        instructions:
          type: string
          maxLength: 5000
        times:
          type: array
          items:
            type: string
            pattern: ^([01]\d|2[0-3]):[0-5]\d$
            example: 08:00
          maxItems: 24
          minItems: 1
        time_zone:
          type: string
          minLength: 1
        interval_days:
          type: integer
          maximum: 365
          minimum: 1
        start:
          type: string
          format: date
        end:
          type: string
          format: date
          nullable: true
        stopped_at:
          type: string
          format: date-time
          nullable: true
        saved_at:
          type: string
          format: date-time
          writeOnly: true
          description: When the user saved this change, for an edit that waited in
            a phone's outbox.
        given_due_ats:
          type: array
          items:
            type: string
            format: date-time
          writeOnly: true
          description: 'POST only: past doses that were given.'
          maxItems: 24
        skipped_due_ats:
          type: array
          items:
            type: string
            format: date-time
          writeOnly: true
          description: 'POST only: past doses that were not needed.'
          maxItems: 24
    PatchedVaccineRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        schedule_code:
          type: string
          nullable: true
          minLength: 1
          maxLength: 64
        product:
          type: string
          maxLength: 120
        batch:
          type: string
          maxLength: 120
        given_on:
          type: string
          format: date
        vet_next:
          type: string
          format: date
          nullable: true
        sticker_key:
          type: string
          format: uuid
          nullable: true
        is_dismissed:
          type: boolean
    PatchedVisitRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        'on':
          type: string
          format: date
        clinic_id:
          type: string
          format: uuid
          nullable: true
        reason:
          type: string
          minLength: 1
          maxLength: 120
        notes:
          type: string
          maxLength: 5000
        next_on:
          type: string
          format: date
          nullable: true
        is_dismissed:
          type: boolean
        is_checkup_completed:
          type: boolean
    PatchedWeightRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        'on':
          type: string
          format: date
        kg:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        bcs:
          type: integer
          maximum: 9
          minimum: 1
          nullable: true
    Period:
      type: object
      properties:
        amount:
          type: integer
        unit:
          enum:
          - day
          - week
          - month
          type: string
          x-spec-enum-id: 273287207128dc4a
      required:
      - amount
      - unit
    Pet:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deleted_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        name:
          type: string
          maxLength: 120
        species:
          enum:
          - dog
          - cat
          - rabbit
          - guinea_pig
          - hamster
          - bird
          - turtle
          - fish
          - horse
          - ferret
          - squirrel
          - reptile
          - other
          type: string
          x-spec-enum-id: ac985c5b1645684a
        sex:
          enum:
          - male
          - female
          - unknown
          type: string
          x-spec-enum-id: 46ce974ef6007e24
        birth_date:
          type: string
          format: date
          nullable: true
        is_birth_date_estimated:
          type: boolean
        breed:
          type: string
          maxLength: 120
        color:
          type: string
          maxLength: 120
        is_neutered:
          type: boolean
        microchip_number:
          type: string
          maxLength: 120
        photo_key:
          type: string
          format: uuid
          nullable: true
        rescued:
          type: boolean
        allergies:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 50
        conditions:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 50
        active:
          type: boolean
        is_deactivated_by_plan:
          type: boolean
          readOnly: true
      required:
      - active
      - allergies
      - birth_date
      - breed
      - color
      - conditions
      - created_at
      - created_by
      - deleted_at
      - household_id
      - id
      - is_birth_date_estimated
      - is_deactivated_by_plan
      - is_neutered
      - microchip_number
      - name
      - photo_key
      - rescued
      - sex
      - species
      - version
    PetRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        species:
          enum:
          - dog
          - cat
          - rabbit
          - guinea_pig
          - hamster
          - bird
          - turtle
          - fish
          - horse
          - ferret
          - squirrel
          - reptile
          - other
          type: string
          x-spec-enum-id: ac985c5b1645684a
        sex:
          enum:
          - male
          - female
          - unknown
          type: string
          x-spec-enum-id: 46ce974ef6007e24
        birth_date:
          type: string
          format: date
          nullable: true
        is_birth_date_estimated:
          type: boolean
        breed:
          type: string
          maxLength: 120
        color:
          type: string
          maxLength: 120
        is_neutered:
          type: boolean
        microchip_number:
          type: string
          maxLength: 120
        photo_key:
          type: string
          format: uuid
          nullable: true
        rescued:
          type: boolean
        allergies:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          maxItems: 50
        allergies_added:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          writeOnly: true
          maxItems: 50
        allergies_removed:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          writeOnly: true
          maxItems: 50
        conditions:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          maxItems: 50
        conditions_added:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          writeOnly: true
          maxItems: 50
        conditions_removed:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          writeOnly: true
          maxItems: 50
        active:
          type: boolean
      required:
      - household_id
      - id
      - name
      - species
    PetSelectionRequest:
      type: object
      properties:
        pet_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - pet_ids
    PlanDefinition:
      type: object
      properties:
        code:
          enum:
          - free
          - standard
          - premium
          type: string
          x-spec-enum-id: 95bc57b0ea4535fa
        name:
          $ref: '#/components/schemas/LocalizedText'
        limits:
          $ref: '#/components/schemas/PlanLimits'
        is_vet_link_limit_per_pet:
          type: boolean
        features:
          type: array
          items:
            enum:
            - expense_totals
            - record_pdf
            - book
            - vet_link_summary
            - vet_link_full
            - weekly_summary
            - yearly_report
            type: string
            x-spec-enum-id: c7cdfb72156ef69f
        products:
          type: array
          items:
            $ref: '#/components/schemas/StoreProduct'
      required:
      - code
      - features
      - is_vet_link_limit_per_pet
      - limits
      - name
      - products
    PlanLimits:
      type: object
      properties:
        active_pets:
          type: integer
        members:
          type: integer
        documents_per_pet:
          type: integer
        file_megabytes:
          type: integer
        clinics:
          type: integer
        vet_links:
          type: integer
        vet_link_days:
          type: integer
        owned_households:
          type: integer
        themes:
          type: integer
        decorations:
          type: integer
      required:
      - active_pets
      - clinics
      - decorations
      - documents_per_pet
      - file_megabytes
      - members
      - owned_households
      - themes
      - vet_link_days
      - vet_links
    ProviderSignInRequest:
      type: object
      properties:
        identity_token:
          type: string
          minLength: 1
        nonce:
          type: string
          minLength: 1
        email_code:
          type: string
          minLength: 1
          description: Answers 409 email_code_required.
      required:
      - identity_token
      - nonce
    ReceiptRequest:
      type: object
      properties:
        store:
          enum:
          - apple
          - google
          type: string
          x-spec-enum-id: 760ca6bbaa2d822d
        receipt:
          type: string
          minLength: 1
          description: Apple's transaction id or Google's purchase token.
          maxLength: 2000
          pattern: ^[A-Za-z0-9_-][A-Za-z0-9._-]*$
      required:
      - receipt
      - store
    RefreshRequest:
      type: object
      properties:
        refresh_token:
          type: string
          minLength: 1
      required:
      - refresh_token
    Report:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        pet_id:
          type: string
          format: uuid
        kind:
          enum:
          - record
          - yearly
          type: string
          x-spec-enum-id: c4bc983ac3fcf013
        scope:
          enum:
          - card
          - summary
          - full
          type: string
          x-spec-enum-id: cd7cf1b1fb566f5d
        year:
          type: integer
          minimum: 1900
          nullable: true
        status:
          enum:
          - queued
          - rendering
          - ready
          - failed
          type: string
          x-spec-enum-id: 9ca2d550141fd470
          readOnly: true
        expires_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - expires_at
      - id
      - kind
      - pet_id
      - scope
      - status
      - year
    ReportRequest:
      type: object
      properties:
        pet_id:
          type: string
          format: uuid
        kind:
          enum:
          - record
          - yearly
          type: string
          x-spec-enum-id: c4bc983ac3fcf013
        scope:
          enum:
          - card
          - summary
          - full
          type: string
          x-spec-enum-id: cd7cf1b1fb566f5d
        year:
          type: integer
          minimum: 1900
          nullable: true
      required:
      - kind
      - pet_id
    SessionTokens:
      type: object
      properties:
        access_token:
          type: string
        refresh_token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - access_token
      - refresh_token
      - user
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SkipDoseRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 5000
      required:
      - reason
    Stamp:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deleted_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        pet_id:
          type: string
          format: uuid
        code:
          type: string
          maxLength: 64
        awarded_at:
          type: string
          format: date-time
        source:
          enum:
          - auto
          - claimed
          type: string
          x-spec-enum-id: cfd2a7d6c44d39a2
          readOnly: true
      required:
      - awarded_at
      - code
      - created_at
      - created_by
      - deleted_at
      - household_id
      - id
      - pet_id
      - source
      - version
    StampDefinition:
      type: object
      properties:
        code:
          type: string
        rule:
          type: string
          nullable: true
          description: Null for a milestone to be claimed.
        title:
          $ref: '#/components/schemas/LocalizedText'
        frame:
          enum:
          - arch
          - flower
          - hexagon
          - house
          - postage
          - rosette
          - seal
          - shield
          - tag
          - ticket
          type: string
          x-spec-enum-id: 7d9ae1a812b3f697
        palette:
          enum:
          - berry
          - caribbean
          - coffee
          - corn
          - emerald
          - guava
          - indigo
          - lime
          - mango
          - night
          - orchid
          - sky
          type: string
          x-spec-enum-id: 62008a7fb08ff324
        pattern:
          enum:
          - dots
          - rays
          - rings
          - sparkles
          - stripes
          - waves
          type: string
          x-spec-enum-id: 1677e6780d037a20
        motif:
          type: string
          description: A glyph name of Material Community Icons.
      required:
      - code
      - frame
      - motif
      - palette
      - pattern
      - rule
      - title
    StampRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          maxLength: 64
        awarded_at:
          type: string
          format: date-time
      required:
      - code
      - id
      - pet_id
    StampRule:
      type: object
      properties:
        code:
          type: string
        type:
          enum:
          - records
          - profile
          - age
          - collection
          - early_user
          type: string
          x-spec-enum-id: 66d50a503c593a9b
        record_type:
          enum:
          - dewormings
          - documents
          - feeding_slots
          - vaccines
          - visits
          - weights
          - null
          type: string
          x-spec-enum-id: 2cd8cd7a8dbc2e58
          nullable: true
        field:
          type: string
        values:
          type: array
          items:
            type: string
        unit:
          enum:
          - day
          - month
          - record
          - year
          type: string
          x-spec-enum-id: c2930ab95f30bf92
        threshold:
          type: integer
        hint:
          $ref: '#/components/schemas/LocalizedText'
      required:
      - code
      - field
      - hint
      - record_type
      - threshold
      - type
      - unit
      - values
    StampSlots:
      type: object
      properties:
        species:
          enum:
          - dog
          - cat
          - rabbit
          - guinea_pig
          - hamster
          - bird
          - turtle
          - fish
          - horse
          - ferret
          - squirrel
          - reptile
          - other
          type: string
          x-spec-enum-id: ac985c5b1645684a
        codes:
          type: array
          items:
            type: string
      required:
      - codes
      - species
    StoreProduct:
      type: object
      properties:
        id:
          type: string
          description: The product's id in both stores.
        period:
          enum:
          - monthly
          - yearly
          type: string
          x-spec-enum-id: 625c23d2df16af9c
      required:
      - id
      - period
    StoredFile:
      type: object
      properties:
        key:
          type: string
          format: uuid
          readOnly: true
        content_type:
          enum:
          - image/jpeg
          - image/png
          - image/webp
          - application/pdf
          type: string
          x-spec-enum-id: a9b80582eb642567
          readOnly: true
        bytes:
          type: integer
          readOnly: true
        pages:
          type: integer
          readOnly: true
          nullable: true
      required:
      - bytes
      - content_type
      - key
      - pages
    Subscription:
      type: object
      properties:
        store:
          enum:
          - apple
          - google
          type: string
          x-spec-enum-id: 760ca6bbaa2d822d
        status:
          enum:
          - active
          - grace
          - suspended
          - pending
          - ended
          type: string
          x-spec-enum-id: dd5ec526ef7ecdcd
        product_id:
          type: string
          maxLength: 64
        renewal_product_id:
          type: string
          maxLength: 64
        expires_at:
          type: string
          format: date-time
        account_token:
          type: string
          maxLength: 64
      required:
      - account_token
      - expires_at
      - product_id
      - renewal_product_id
      - status
      - store
    SubscriptionState:
      type: object
      properties:
        subscription:
          allOf:
          - $ref: '#/components/schemas/Subscription'
          nullable: true
      required:
      - subscription
    SyncChanges:
      type: object
      description: The changed rows by record type. A type without changes is absent.
      properties:
        households:
          type: array
          items:
            $ref: '#/components/schemas/Household'
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
        pets:
          type: array
          items:
            $ref: '#/components/schemas/Pet'
        clinics:
          type: array
          items:
            $ref: '#/components/schemas/Clinic'
        vaccines:
          type: array
          items:
            $ref: '#/components/schemas/Vaccine'
        dewormings:
          type: array
          items:
            $ref: '#/components/schemas/Deworming'
        treatments:
          type: array
          items:
            $ref: '#/components/schemas/Treatment'
        doses:
          type: array
          items:
            $ref: '#/components/schemas/Dose'
        weights:
          type: array
          items:
            $ref: '#/components/schemas/Weight'
        visits:
          type: array
          items:
            $ref: '#/components/schemas/Visit'
        feeding_slots:
          type: array
          items:
            $ref: '#/components/schemas/FeedingSlot'
        documents:
          type: array
          items:
            $ref: '#/components/schemas/Document'
        expenses:
          type: array
          items:
            $ref: '#/components/schemas/Expense'
        stamps:
          type: array
          items:
            $ref: '#/components/schemas/Stamp'
    SyncPage:
      type: object
      properties:
        cursor:
          type: string
        has_more:
          type: boolean
        reset_reason:
          enum:
          - restored
          - expired
          - null
          type: string
          x-spec-enum-id: d2e9c1feed359fa3
          nullable: true
        changes:
          $ref: '#/components/schemas/SyncChanges'
      required:
      - changes
      - cursor
      - has_more
      - reset_reason
    Theme:
      type: object
      properties:
        code:
          enum:
          - candles
          - caribbean
          - carnival
          - classic
          - coffee
          - jungle
          - macondo
          - notebook
          - orchid
          - picnic
          type: string
          x-spec-enum-id: 40928ad393cd9a4d
        name:
          $ref: '#/components/schemas/LocalizedText'
      required:
      - code
      - name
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
    TransferRequest:
      type: object
      properties:
        membership_id:
          type: string
          format: uuid
      required:
      - membership_id
    Treatment:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deleted_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        pet_id:
          type: string
          format: uuid
        medicine:
          type: string
          maxLength: 120
        dose:
          type: string
          maxLength: 120
        route:
          enum:
          - oral
          - topical
          - injection
          - other
          type: string
          x-spec-enum-id: 7abd62bd1765d76b
        instructions:
          type: string
          maxLength: 5000
        times:
          type: array
          items:
            type: string
            pattern: ^([01]\d|2[0-3]):[0-5]\d$
            example: 08:00
          maxItems: 24
          minItems: 1
        time_zone:
          type: string
        interval_days:
          type: integer
          maximum: 365
          minimum: 1
        start:
          type: string
          format: date
        end:
          type: string
          format: date
          nullable: true
        stopped_at:
          type: string
          format: date-time
          nullable: true
      required:
      - created_at
      - created_by
      - deleted_at
      - dose
      - end
      - household_id
      - id
      - instructions
      - interval_days
      - medicine
      - pet_id
      - route
      - start
      - stopped_at
      - time_zone
      - times
      - version
    TreatmentRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        medicine:
          type: string
          minLength: 1
          maxLength: 120
        dose:
          type: string
          minLength: 1
          maxLength: 120
        route:
          enum:
          - oral
          - topical
          - injection
          - other
          type: string
          x-spec-enum-id: 7abd62bd1765d76b
        instructions:
          type: string
          maxLength: 5000
        times:
          type: array
          items:
            type: string
            pattern: ^([01]\d|2[0-3]):[0-5]\d$
            example: 08:00
          maxItems: 24
          minItems: 1
        time_zone:
          type: string
          minLength: 1
        interval_days:
          type: integer
          maximum: 365
          minimum: 1
        start:
          type: string
          format: date
        end:
          type: string
          format: date
          nullable: true
        stopped_at:
          type: string
          format: date-time
          nullable: true
        saved_at:
          type: string
          format: date-time
          writeOnly: true
          description: When the user saved this change, for an edit that waited in
            a phone's outbox.
        given_due_ats:
          type: array
          items:
            type: string
            format: date-time
          writeOnly: true
          description: 'POST only: past doses that were given.'
          maxItems: 24
        skipped_due_ats:
          type: array
          items:
            type: string
            format: date-time
          writeOnly: true
          description: 'POST only: past doses that were not needed.'
          maxItems: 24
      required:
      - dose
      - id
      - medicine
      - pet_id
      - route
      - start
      - time_zone
      - times
    UndoDoseRequest:
      type: object
      properties:
        given_at:
          type: string
          format: date-time
          nullable: true
          description: The `given_at` that the user saw; null undoes a skip.
      required:
      - given_at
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
    Vaccine:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deleted_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        pet_id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        schedule_code:
          type: string
          nullable: true
          maxLength: 64
        product:
          type: string
          maxLength: 120
        batch:
          type: string
          maxLength: 120
        given_on:
          type: string
          format: date
        vet_next:
          type: string
          format: date
          nullable: true
        sticker_key:
          type: string
          format: uuid
          nullable: true
        is_dismissed:
          type: boolean
        suggested_next:
          type: string
          format: date
          readOnly: true
          nullable: true
      required:
      - batch
      - created_at
      - created_by
      - deleted_at
      - given_on
      - household_id
      - id
      - is_dismissed
      - name
      - pet_id
      - product
      - schedule_code
      - sticker_key
      - suggested_next
      - version
      - vet_next
    VaccineGroup:
      type: object
      properties:
        code:
          type: string
        species:
          type: array
          items:
            enum:
            - dog
            - cat
            - rabbit
            - guinea_pig
            - hamster
            - bird
            - turtle
            - fish
            - horse
            - ferret
            - squirrel
            - reptile
            - other
            type: string
            x-spec-enum-id: ac985c5b1645684a
        name:
          $ref: '#/components/schemas/LocalizedText'
        synonyms:
          type: array
          items:
            type: string
        is_optional:
          type: boolean
      required:
      - code
      - is_optional
      - name
      - species
      - synonyms
    VaccineRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        schedule_code:
          type: string
          nullable: true
          minLength: 1
          maxLength: 64
        product:
          type: string
          maxLength: 120
        batch:
          type: string
          maxLength: 120
        given_on:
          type: string
          format: date
        vet_next:
          type: string
          format: date
          nullable: true
        sticker_key:
          type: string
          format: uuid
          nullable: true
        is_dismissed:
          type: boolean
      required:
      - given_on
      - id
      - name
      - pet_id
    VaccineScheduleEntry:
      type: object
      properties:
        code:
          type: string
        vaccine_group:
          type: string
        is_series:
          type: boolean
        minimum_age:
          $ref: '#/components/schemas/Period'
        interval:
          $ref: '#/components/schemas/Period'
      required:
      - code
      - interval
      - is_series
      - minimum_age
      - vaccine_group
    VetLink:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        pet_id:
          type: string
          format: uuid
        scope:
          enum:
          - card
          - summary
          - full
          type: string
          x-spec-enum-id: cd7cf1b1fb566f5d
        recipient_name:
          type: string
          maxLength: 120
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
        expires_at:
          type: string
          format: date-time
          readOnly: true
        last_opened_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - created_at
      - created_by
      - expires_at
      - id
      - last_opened_at
      - pet_id
      - recipient_name
      - scope
    VetLinkRequest:
      type: object
      properties:
        pet_id:
          type: string
          format: uuid
        scope:
          enum:
          - card
          - summary
          - full
          type: string
          x-spec-enum-id: cd7cf1b1fb566f5d
        days:
          type: integer
          minimum: 1
          writeOnly: true
        recipient_name:
          type: string
          maxLength: 120
      required:
      - days
      - pet_id
      - scope
    Visit:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deleted_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        pet_id:
          type: string
          format: uuid
        'on':
          type: string
          format: date
        clinic_id:
          type: string
          format: uuid
          nullable: true
        reason:
          type: string
          maxLength: 120
        notes:
          type: string
          maxLength: 5000
        next_on:
          type: string
          format: date
          nullable: true
        is_dismissed:
          type: boolean
        is_checkup_completed:
          type: boolean
        deleted_clinic_name:
          type: string
          readOnly: true
      required:
      - clinic_id
      - created_at
      - created_by
      - deleted_at
      - deleted_clinic_name
      - household_id
      - id
      - is_checkup_completed
      - is_dismissed
      - next_on
      - notes
      - 'on'
      - pet_id
      - reason
      - version
    VisitRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        'on':
          type: string
          format: date
        clinic_id:
          type: string
          format: uuid
          nullable: true
        reason:
          type: string
          minLength: 1
          maxLength: 120
        notes:
          type: string
          maxLength: 5000
        next_on:
          type: string
          format: date
          nullable: true
        is_dismissed:
          type: boolean
        is_checkup_completed:
          type: boolean
      required:
      - id
      - 'on'
      - pet_id
      - reason
    Weight:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        household_id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deleted_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        pet_id:
          type: string
          format: uuid
        'on':
          type: string
          format: date
        kg:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        bcs:
          type: integer
          maximum: 9
          minimum: 1
          nullable: true
      required:
      - bcs
      - created_at
      - created_by
      - deleted_at
      - household_id
      - id
      - kg
      - 'on'
      - pet_id
      - version
    WeightRequest:
      type: object
      description: Validates a request against `instance`, which for a POST is a new,
        unsaved record.
      properties:
        id:
          type: string
          format: uuid
        pet_id:
          type: string
          format: uuid
        'on':
          type: string
          format: date
        kg:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        bcs:
          type: integer
          maximum: 9
          minimum: 1
          nullable: true
      required:
      - id
      - kg
      - 'on'
      - pet_id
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
        skipped_by_name:
          type: string
        skip_reason:
          type: string
        store_url_ios:
          type: string
        store_url_android:
          type: string
        retry_after_seconds:
          type: integer
        email:
          type: string
        household_id:
          type: string
          format: uuid
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
