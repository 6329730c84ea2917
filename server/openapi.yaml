openapi: 3.0.3
info:
  title: Sparkfold API
  version: 1.1.0
  description: docs/api.md states the rules that this schema cannot express.
paths:
  /account:
    get:
      operationId: getAccount
      tags:
      - accounts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    patch:
      operationId: updateAccount
      tags:
      - accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    delete:
      operationId: deleteAccount
      tags:
      - accounts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /auth/code:
    post:
      operationId: requestSignInCode
      tags:
      - accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: rate_limited
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: mail_unavailable, service_unavailable
  /auth/logout:
    post:
      operationId: signOut
      tags:
      - accounts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /auth/verify:
    post:
      operationId: signIn
      tags:
      - accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_code
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: rate_limited
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /files:
    get:
      operationId: listFiles
      tags:
      - files
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /files/{fileId}:
    get:
      operationId: getSnapshot
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Snapshot'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: collaboration_off, no_access
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: file_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    put:
      operationId: putFile
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FileRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/File'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_owner, no_access
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: file_limit, file_conflict
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: file_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    delete:
      operationId: deleteFile
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_owner, no_access
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /files/{fileId}/entries/{entryId}:
    put:
      operationId: putEntry
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EntryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EntryWriteResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: read_only, collaboration_off, no_access
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: entry_limit, consecutive_segment
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: file_deleted, entry_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    delete:
      operationId: deleteEntry
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_owner, read_only, collaboration_off, no_access
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: file_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /files/{fileId}/entry-batches:
    post:
      operationId: putEntryBatch
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EntryBatchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EntryBatchResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: read_only, collaboration_off, no_access
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: file_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /files/{fileId}/guests:
    post:
      operationId: inviteGuest
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sharing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_owner, no_access
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: guest_limit
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: file_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: rate_limited
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /files/{fileId}/guests/{userId}:
    patch:
      operationId: setGuestRole
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sharing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuestRoleRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_owner, no_access
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: file_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    delete:
      operationId: removeGuest
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sharing
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_owner, no_access
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: file_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /files/{fileId}/join-code:
    post:
      operationId: createJoinCode
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sharing
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JoinCode'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_owner, no_access
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: file_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    delete:
      operationId: deleteJoinCode
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sharing
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_owner, no_access
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: file_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /files/{fileId}/rounds/{roundId}:
    put:
      operationId: putRound
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: roundId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rounds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoundRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Round'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_owner, no_access
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: round_conflict
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: file_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /files/{fileId}/rounds/{roundId}/end:
    post:
      operationId: endRound
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: roundId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rounds
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Round'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_owner, no_access
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: file_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /files/{fileId}/rounds/{roundId}/votes:
    put:
      operationId: putBallot
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: roundId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rounds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BallotRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Round'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: read_only, collaboration_off, no_access
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: round_conflict
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: file_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /health:
    get:
      operationId: getHealth
      tags:
      - core
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /join:
    post:
      operationId: joinFile
      tags:
      - sharing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/File'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: code_not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: guest_limit
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: rate_limited
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /projects:
    get:
      operationId: listProjects
      tags:
      - files
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /projects/{projectId}:
    put:
      operationId: putProject
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProjectRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: no_access
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: project_limit, project_conflict
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: project_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    delete:
      operationId: deleteProject
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: no_access
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: request_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
components:
  schemas:
    AccountRequest:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 40
      required:
      - displayName
    ApiError:
      type: object
      properties:
        code:
          enum:
          - validation_error
          - invalid_code
          - not_authenticated
          - account_deleted
          - not_owner
          - read_only
          - collaboration_off
          - no_access
          - not_found
          - code_not_found
          - method_not_allowed
          - file_limit
          - entry_limit
          - project_limit
          - guest_limit
          - consecutive_segment
          - file_conflict
          - project_conflict
          - round_conflict
          - file_deleted
          - entry_deleted
          - project_deleted
          - request_too_large
          - rate_limited
          - server_error
          - mail_unavailable
          - service_unavailable
          type: string
          x-spec-enum-id: d40f373a5be449ec
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    BallotRequest:
      type: object
      properties:
        entryIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 3
      required:
      - entryIds
    Entry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fileId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
          nullable: true
          description: Null, with empty `text`, after the author's account was deleted.
        section:
          type: string
          nullable: true
        parentId:
          type: string
          format: uuid
          nullable: true
        relatedId:
          type: string
          format: uuid
          nullable: true
        text:
          type: string
        score:
          type: integer
        selected:
          type: boolean
        resolved:
          type: boolean
        order:
          type: number
          format: double
        sourceFileTitle:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - authorId
      - createdAt
      - fileId
      - id
      - order
      - parentId
      - relatedId
      - resolved
      - score
      - section
      - selected
      - sourceFileTitle
      - text
      - updatedAt
    EntryBatchFailure:
      type: object
      properties:
        id:
          type: string
          format: uuid
        error:
          $ref: '#/components/schemas/ApiError'
      required:
      - error
      - id
    EntryBatchItem:
      type: object
      description: '`text` is required on creation. An update changes only what it
        carries.'
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        baseUpdatedAt:
          type: string
          format: date-time
          nullable: true
        text:
          type: string
          maxLength: 2000
        section:
          type: string
          nullable: true
          maxLength: 20
        parentId:
          type: string
          format: uuid
          nullable: true
        relatedId:
          type: string
          format: uuid
          nullable: true
        score:
          type: integer
          maximum: 5
          minimum: 0
        selected:
          type: boolean
        resolved:
          type: boolean
        order:
          type: number
          format: double
          maximum: 9007199254740991
          minimum: -9007199254740991
        sourceFileTitle:
          type: string
          nullable: true
          maxLength: 80
        createdAt:
          type: string
          format: date-time
      required:
      - id
      - updatedAt
    EntryBatchItemResult:
      oneOf:
      - $ref: '#/components/schemas/EntryBatchSuccess'
      - $ref: '#/components/schemas/EntryBatchFailure'
    EntryBatchRequest:
      type: object
      properties:
        entries:
          type: array
          items:
            $ref: '#/components/schemas/EntryBatchItem'
          maxItems: 100
      required:
      - entries
    EntryBatchResult:
      type: object
      properties:
        revision:
          type: integer
        results:
          type: array
          items:
            $ref: '#/components/schemas/EntryBatchItemResult'
      required:
      - results
      - revision
    EntryBatchSuccess:
      type: object
      properties:
        id:
          type: string
          format: uuid
        applied:
          type: boolean
        entry:
          $ref: '#/components/schemas/Entry'
      required:
      - applied
      - entry
      - id
    EntryCount:
      type: object
      description: The entries that one author created during a round. Authors with
        none are omitted.
      properties:
        userId:
          type: string
          format: uuid
        count:
          type: integer
      required:
      - count
      - userId
    EntryDeleteEvent:
      type: object
      properties:
        revision:
          type: integer
        entryCounts:
          type: array
          items:
            $ref: '#/components/schemas/EntryCount'
          description: Present if the latest round's counts changed.
        type:
          enum:
          - entry.delete
          type: string
          x-spec-enum-id: be4e40827239d163
        entryIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - entryIds
      - revision
      - type
    EntryRequest:
      type: object
      description: '`text` is required on creation. An update changes only what it
        carries.'
      properties:
        updatedAt:
          type: string
          format: date-time
        baseUpdatedAt:
          type: string
          format: date-time
          nullable: true
        text:
          type: string
          maxLength: 2000
        section:
          type: string
          nullable: true
          maxLength: 20
        parentId:
          type: string
          format: uuid
          nullable: true
        relatedId:
          type: string
          format: uuid
          nullable: true
        score:
          type: integer
          maximum: 5
          minimum: 0
        selected:
          type: boolean
        resolved:
          type: boolean
        order:
          type: number
          format: double
          maximum: 9007199254740991
          minimum: -9007199254740991
        sourceFileTitle:
          type: string
          nullable: true
          maxLength: 80
        createdAt:
          type: string
          format: date-time
      required:
      - updatedAt
    EntryUpsertEvent:
      type: object
      properties:
        revision:
          type: integer
        entryCounts:
          type: array
          items:
            $ref: '#/components/schemas/EntryCount'
          description: Present if the latest round's counts changed.
        type:
          enum:
          - entry.upsert
          type: string
          x-spec-enum-id: f77ff1f161c1dced
        entries:
          type: array
          items:
            $ref: '#/components/schemas/Entry'
      required:
      - entries
      - revision
      - type
    EntryWriteResult:
      type: object
      properties:
        applied:
          type: boolean
        entry:
          $ref: '#/components/schemas/Entry'
        revision:
          type: integer
      required:
      - applied
      - entry
      - revision
    File:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        ownerName:
          type: string
        title:
          type: string
        problem:
          type: string
        technique:
          enum:
          - brainstorm
          - sixHats
          - corpse
          - text
          - randomWords
          - forced
          - attributes
          - qa
          - transformation
          - scamper
          type: string
          x-spec-enum-id: 5073ea46029bd94d
        collaborative:
          type: boolean
        joinCode:
          type: string
          nullable: true
        projectId:
          type: string
          format: uuid
          nullable: true
        body:
          type: string
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        role:
          enum:
          - owner
          - editor
          - viewer
          type: string
          x-spec-enum-id: 211fa761d71192fd
        revision:
          type: integer
        contentRevision:
          type: integer
      required:
      - body
      - collaborative
      - contentRevision
      - createdAt
      - id
      - joinCode
      - ownerId
      - ownerName
      - problem
      - projectId
      - revision
      - role
      - technique
      - title
      - updatedAt
    FileChangedEvent:
      type: object
      properties:
        revision:
          type: integer
        type:
          enum:
          - file.changed
          type: string
          x-spec-enum-id: 858409e1f1f3a585
      required:
      - revision
      - type
    FileList:
      type: object
      properties:
        files:
          type: array
          items:
            $ref: '#/components/schemas/File'
      required:
      - files
    FileRequest:
      type: object
      description: '`title` and `technique` are required on creation. An update changes
        only what it carries.'
      properties:
        title:
          type: string
          maxLength: 80
        technique:
          enum:
          - brainstorm
          - sixHats
          - corpse
          - text
          - randomWords
          - forced
          - attributes
          - qa
          - transformation
          - scamper
          type: string
          x-spec-enum-id: 5073ea46029bd94d
        problem:
          type: string
          maxLength: 1000
        body:
          type: string
          maxLength: 20000
        baseContentRevision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        baseDatabaseEpoch:
          type: string
          maxLength: 64
        collaborative:
          type: boolean
        projectId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
    FileSharedEvent:
      type: object
      properties:
        type:
          enum:
          - file.shared
          type: string
          x-spec-enum-id: 8e149b26c092f272
      required:
      - type
    GuestRemovedEvent:
      type: object
      properties:
        revision:
          type: integer
        type:
          enum:
          - guest.removed
          type: string
          x-spec-enum-id: 6aef34814279b83e
        userId:
          type: string
          format: uuid
      required:
      - revision
      - type
      - userId
    GuestRoleRequest:
      type: object
      properties:
        role:
          enum:
          - editor
          - viewer
          type: string
          x-spec-enum-id: dc650f2af138532d
      required:
      - role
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
    InvitationRequest:
      type: object
      properties:
        role:
          enum:
          - editor
          - viewer
          type: string
          x-spec-enum-id: dc650f2af138532d
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
      - role
    JoinCode:
      type: object
      properties:
        joinCode:
          type: string
      required:
      - joinCode
    JoinRequest:
      type: object
      properties:
        code:
          type: string
          maxLength: 64
      required:
      - code
    LiveEvent:
      oneOf:
      - $ref: '#/components/schemas/ReadyEvent'
      - $ref: '#/components/schemas/EntryUpsertEvent'
      - $ref: '#/components/schemas/EntryDeleteEvent'
      - $ref: '#/components/schemas/FileChangedEvent'
      - $ref: '#/components/schemas/FileSharedEvent'
      - $ref: '#/components/schemas/GuestRemovedEvent'
      - $ref: '#/components/schemas/RoundProgressEvent'
      - $ref: '#/components/schemas/PresenceEvent'
      - $ref: '#/components/schemas/PongEvent'
      discriminator:
        propertyName: type
        mapping:
          ready: '#/components/schemas/ReadyEvent'
          entry.upsert: '#/components/schemas/EntryUpsertEvent'
          entry.delete: '#/components/schemas/EntryDeleteEvent'
          file.changed: '#/components/schemas/FileChangedEvent'
          file.shared: '#/components/schemas/FileSharedEvent'
          guest.removed: '#/components/schemas/GuestRemovedEvent'
          round.progress: '#/components/schemas/RoundProgressEvent'
          presence: '#/components/schemas/PresenceEvent'
          pong: '#/components/schemas/PongEvent'
    Member:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          enum:
          - owner
          - editor
          - viewer
          type: string
          x-spec-enum-id: 211fa761d71192fd
        addedAt:
          type: string
          format: date-time
        invitedAt:
          type: string
          format: date-time
          nullable: true
          description: Null for the owner, and for a guest who joined by code.
        email:
          type: string
          format: email
          description: Present only for the file's owner.
          maxLength: 254
      required:
      - addedAt
      - displayName
      - invitedAt
      - role
      - userId
    PingMessage:
      type: object
      properties:
        type:
          enum:
          - ping
          type: string
          x-spec-enum-id: d564bd0b309a557a
      required:
      - type
    PongEvent:
      type: object
      properties:
        revision:
          type: integer
        type:
          enum:
          - pong
          type: string
          x-spec-enum-id: ecb397a11046cf26
      required:
      - revision
      - type
    PresenceEvent:
      type: object
      properties:
        type:
          enum:
          - presence
          type: string
          x-spec-enum-id: 142357dace3b77b2
        userId:
          type: string
          format: uuid
        isOnline:
          type: boolean
      required:
      - isOnline
      - type
      - userId
    Project:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        title:
          type: string
        problem:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - ownerId
      - problem
      - title
    ProjectList:
      type: object
      properties:
        projects:
          type: array
          items:
            $ref: '#/components/schemas/Project'
        deletedProjectIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - deletedProjectIds
      - projects
    ProjectRequest:
      type: object
      description: '`title` is required on creation. An update changes only what it
        carries.'
      properties:
        title:
          type: string
          maxLength: 80
        problem:
          type: string
          maxLength: 1000
        createdAt:
          type: string
          format: date-time
        baseTitle:
          type: string
          nullable: true
          maxLength: 80
        baseProblem:
          type: string
          nullable: true
          maxLength: 1000
    ReadyEvent:
      type: object
      properties:
        revision:
          type: integer
        type:
          enum:
          - ready
          type: string
          x-spec-enum-id: d28c4d24a671a61e
        databaseEpoch:
          type: string
          description: The value of the Database-Epoch header.
      required:
      - databaseEpoch
      - revision
      - type
    Round:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - timer
          - silent
          - vote
          type: string
          x-spec-enum-id: 8ef7816a65c6253d
        startedAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
          description: Ending a round early sets this to that time.
        durationSeconds:
          type: integer
        ideaGoal:
          type: integer
          nullable: true
        hasEnded:
          type: boolean
        entryCounts:
          type: array
          items:
            $ref: '#/components/schemas/EntryCount'
        voterIds:
          type: array
          items:
            type: string
            format: uuid
        ballot:
          type: array
          items:
            type: string
            format: uuid
          description: The caller's own votes.
        results:
          type: array
          items:
            $ref: '#/components/schemas/VoteResult'
          nullable: true
          description: The entries with votes, by rank. Null unless this is a vote
            that has ended.
      required:
      - ballot
      - durationSeconds
      - endsAt
      - entryCounts
      - hasEnded
      - id
      - ideaGoal
      - kind
      - results
      - startedAt
      - voterIds
    RoundProgressEvent:
      type: object
      properties:
        revision:
          type: integer
        type:
          enum:
          - round.progress
          type: string
          x-spec-enum-id: 8ddbbb61db03918e
        entryCounts:
          type: array
          items:
            $ref: '#/components/schemas/EntryCount'
        voterIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - entryCounts
      - revision
      - type
      - voterIds
    RoundRequest:
      type: object
      properties:
        kind:
          enum:
          - timer
          - silent
          - vote
          type: string
          x-spec-enum-id: 8ef7816a65c6253d
        durationSeconds:
          type: integer
          maximum: 86400
          minimum: 1
        ideaGoal:
          type: integer
          maximum: 100
          minimum: 1
          nullable: true
      required:
      - durationSeconds
      - kind
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          maxLength: 64
      required:
      - code
      - email
    Snapshot:
      type: object
      properties:
        file:
          $ref: '#/components/schemas/File'
        entries:
          type: array
          items:
            $ref: '#/components/schemas/Entry'
        deletedEntryIds:
          type: array
          items:
            type: string
            format: uuid
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
          description: The owner, then the guests by `addedAt`.
        round:
          allOf:
          - $ref: '#/components/schemas/Round'
          nullable: true
      required:
      - deletedEntryIds
      - entries
      - file
      - members
      - round
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
          maxLength: 254
        displayName:
          type: string
          description: Empty until it is set.
        createdAt:
          type: string
          format: date-time
        deletionRequestedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - deletionRequestedAt
      - displayName
      - email
      - id
    VoteResult:
      type: object
      properties:
        entryId:
          type: string
          format: uuid
        votes:
          type: integer
        rank:
          type: integer
          description: 'Equal totals share a rank: 1, 1, 3.'
      required:
      - entryId
      - rank
      - votes
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
