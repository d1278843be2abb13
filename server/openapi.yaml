openapi: 3.1.0
info:
  title: Scopewright API
  version: 1.0.0
  description: docs/api.md describes the conventions, sync rules and limits.
paths:
  /account:
    get:
      operationId: getAccount
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteAccount
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/login:
    post:
      operationId: signIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthTokens'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: signOut
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password-reset/confirm:
    post:
      operationId: resetPassword
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthTokens'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthTokens'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signup:
    post:
      operationId: signUp
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthTokens'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /billing/checkout:
    post:
      operationId: createCheckout
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CheckoutRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BillingPage'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /billing/portal:
    post:
      operationId: createBillingPortal
      tags:
      - billing
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BillingPage'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /changes:
    get:
      operationId: getChanges
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          minimum: 0
          default: 0
      tags:
      - changes
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Changes'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /items/{id}:
    get:
      operationId: getItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - items
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScopeItem'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: putItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScopeItemRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScopeItem'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScopeItem'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - items
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs:
    get:
      operationId: listJobs
      parameters:
      - name: page
        required: false
        in: query
        description: A page number within the paginated result set.
        schema:
          type: integer
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedJobList'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{id}:
    get:
      operationId: getJob
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: putJob
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteJob
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{id}/approve:
    post:
      operationId: approveJob
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApprovalRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{id}/audio:
    get:
      operationId: getAudio
      description: Takes an access token or an audio token, and supports one byte
        range.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: token
        schema:
          type: string
        description: From createAudioUrl.
      tags:
      - jobs
      security:
      - accessToken: []
      - {}
      responses:
        '200':
          content:
            audio/mp4:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            audio/mp4:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{id}/audio-url:
    post:
      operationId: createAudioUrl
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AudioUrl'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{id}/item-order:
    put:
      operationId: putItemOrder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemOrderRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{id}/items:
    get:
      operationId: listJobItems
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ScopeItem'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{id}/manual-scope:
    post:
      operationId: startManualScope
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{id}/preview:
    post:
      operationId: previewProposal
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewProposalRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProposalFiles'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{id}/process:
    post:
      operationId: processJob
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{id}/recording:
    post:
      operationId: uploadRecording
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/RecordingUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecordingReceipt'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{id}/send:
    post:
      operationId: sendProposal
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendProposalRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SendResult'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{id}/transcript:
    get:
      operationId: getTranscript
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transcript'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /logos/{token}:
    get:
      operationId: getLogo
      description: The target of `Profile.logoUrl`. The signed token is the authorization.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - logos
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans:
    get:
      operationId: getPlans
      tags:
      - plans
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanList'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profile:
    get:
      operationId: getProfile
      tags:
      - profile
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: putProfile
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profile/logo:
    post:
      operationId: uploadLogo
      tags:
      - profile
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/LogoUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteLogo
      tags:
      - profile
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /proposals/{id}:
    get:
      operationId: getProposal
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Proposal'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: putProposal
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProposalRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Proposal'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Proposal'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /proposals/{id}/files:
    get:
      operationId: getProposalFiles
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProposalFiles'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /proposals/{id}/pages/{number}:
    get:
      operationId: getProposalPage
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: number
        schema:
          type: integer
        required: true
      - in: query
        name: token
        schema:
          type: string
        required: true
      tags:
      - proposals
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /proposals/{id}/pdf:
    get:
      operationId: getProposalPdf
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: token
        schema:
          type: string
        required: true
      tags:
      - proposals
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /quotes/{id}:
    get:
      operationId: getQuote
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - quotes
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: putQuote
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - quotes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuoteRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteQuote
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - quotes
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rates:
    get:
      operationId: listRates
      tags:
      - rates
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Rate'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rates/{id}:
    get:
      operationId: getRate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rates
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Rate'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: putRate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RateRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Rate'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Rate'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteRate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rates
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rates/export:
    get:
      operationId: exportRates
      tags:
      - rates
      security:
      - accessToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rates/import:
    post:
      operationId: importRates
      description: Adds each rate, or updates the price of the one with the same trade,
        name and unit.
      tags:
      - rates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RateImportRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RateImportResult'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rates/import-preview:
    post:
      operationId: previewRateImport
      description: Reads a CSV file and stores nothing. A trade or unit that the file
        lacks is null.
      tags:
      - rates
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/RateFileRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RateImportPreview'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /search:
    get:
      operationId: searchJobs
      parameters:
      - in: query
        name: query
        schema:
          type: string
          maxLength: 200
        required: true
      tags:
      - search
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResults'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /templates:
    get:
      operationId: listTemplates
      tags:
      - templates
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Template'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /templates/{id}:
    get:
      operationId: getTemplate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: putTemplate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TemplateRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteTemplate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal. `code` is stable, and `message` is fit to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        planId:
          $ref: '#/components/schemas/PlanId'
        planName:
          type: string
        createdAt:
          type: string
          format: date-time
        usage:
          allOf:
          - $ref: '#/components/schemas/Usage'
      required:
      - createdAt
      - email
      - id
      - planId
      - planName
      - usage
    ApprovalRequest:
      type: object
      properties:
        scopeHash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
      required:
      - scopeHash
    AudioUrl:
      type: object
      properties:
        url:
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - url
    AuthTokens:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    BillingPage:
      type: object
      properties:
        url:
          type: string
          format: uri
      required:
      - url
    Changes:
      type: object
      properties:
        cursor:
          type: integer
        hasMore:
          type: boolean
        account:
          $ref: '#/components/schemas/Account'
        profile:
          oneOf:
          - $ref: '#/components/schemas/Profile'
          - type: 'null'
        jobs:
          type: array
          items:
            $ref: '#/components/schemas/Job'
        items:
          type: array
          items:
            $ref: '#/components/schemas/ScopeItem'
        transcripts:
          type: array
          items:
            $ref: '#/components/schemas/Transcript'
        rates:
          type: array
          items:
            $ref: '#/components/schemas/Rate'
        templates:
          type: array
          items:
            $ref: '#/components/schemas/Template'
        quotes:
          type: array
          items:
            $ref: '#/components/schemas/Quote'
        proposals:
          type: array
          items:
            $ref: '#/components/schemas/Proposal'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
      required:
      - account
      - cursor
      - hasMore
      - items
      - jobs
      - profile
      - proposals
      - quotes
      - rates
      - templates
      - tombstones
      - transcripts
    CheckoutRequest:
      type: object
      properties:
        planId:
          $ref: '#/components/schemas/PlanId'
      required:
      - planId
    CredentialsRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - email
      - password
    DeliveryStatus:
      enum:
      - pending
      - sent
      - failed
      type: string
    EmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Error:
      type: object
      properties:
        code:
          type: string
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
    ImportedRateRequest:
      type: object
      properties:
        trade:
          type: string
          minLength: 1
          maxLength: 200
        name:
          type: string
          minLength: 1
          maxLength: 200
        unit:
          type: string
          minLength: 1
          maxLength: 200
        unitPrice:
          type: integer
          maximum: 1000000000
          minimum: 0
      required:
      - name
      - trade
      - unit
      - unitPrice
    ItemFlag:
      enum:
      - none
      - unclear
      - assumed
      type: string
    ItemOrderRequest:
      type: object
      properties:
        itemIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        updatedAt:
          type: string
          format: date-time
      required:
      - itemIds
      - updatedAt
    Job:
      type: object
      properties:
        id:
          type: string
          format: uuid
        customerName:
          type: string
          maxLength: 200
        customerEmail:
          type:
          - string
          - 'null'
          format: email
          maxLength: 254
        siteAddress:
          type:
          - string
          - 'null'
          maxLength: 500
        templateId:
          type:
          - string
          - 'null'
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        status:
          allOf:
          - $ref: '#/components/schemas/JobStatus'
        failureReason:
          type:
          - string
          - 'null'
        progressPct:
          type: integer
        approvedAt:
          type:
          - string
          - 'null'
          format: date-time
        sentAt:
          type:
          - string
          - 'null'
          format: date-time
        itemOrderUpdatedAt:
          type:
          - string
          - 'null'
          format: date-time
        possiblyMissedSegmentIndexes:
          type: array
          items:
            type: integer
            maximum: 2147483647
            minimum: 0
        isOverLimit:
          type: boolean
        recording:
          oneOf:
          - $ref: '#/components/schemas/Recording'
          - type: 'null'
      required:
      - approvedAt
      - createdAt
      - customerEmail
      - customerName
      - failureReason
      - id
      - isOverLimit
      - itemOrderUpdatedAt
      - possiblyMissedSegmentIndexes
      - progressPct
      - recording
      - sentAt
      - siteAddress
      - status
      - templateId
      - updatedAt
    JobDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        customerName:
          type: string
          maxLength: 200
        customerEmail:
          type:
          - string
          - 'null'
          format: email
          maxLength: 254
        siteAddress:
          type:
          - string
          - 'null'
          maxLength: 500
        templateId:
          type:
          - string
          - 'null'
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        status:
          allOf:
          - $ref: '#/components/schemas/JobStatus'
        failureReason:
          type:
          - string
          - 'null'
        progressPct:
          type: integer
        approvedAt:
          type:
          - string
          - 'null'
          format: date-time
        sentAt:
          type:
          - string
          - 'null'
          format: date-time
        itemOrderUpdatedAt:
          type:
          - string
          - 'null'
          format: date-time
        possiblyMissedSegmentIndexes:
          type: array
          items:
            type: integer
            maximum: 2147483647
            minimum: 0
        isOverLimit:
          type: boolean
        recording:
          oneOf:
          - $ref: '#/components/schemas/Recording'
          - type: 'null'
        scopeHash:
          type: string
      required:
      - approvedAt
      - createdAt
      - customerEmail
      - customerName
      - failureReason
      - id
      - isOverLimit
      - itemOrderUpdatedAt
      - possiblyMissedSegmentIndexes
      - progressPct
      - recording
      - scopeHash
      - sentAt
      - siteAddress
      - status
      - templateId
      - updatedAt
    JobRequest:
      type: object
      properties:
        customerName:
          type: string
          maxLength: 200
        customerEmail:
          type:
          - string
          - 'null'
          format: email
          minLength: 1
          maxLength: 254
        siteAddress:
          type:
          - string
          - 'null'
          maxLength: 500
        templateId:
          type:
          - string
          - 'null'
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - updatedAt
    JobStatus:
      enum:
      - draft_recording
      - queued
      - transcribing
      - drafting
      - review
      - approved
      - sent
      - failed
      type: string
    LogoUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    'Null':
      type: 'null'
    PaginatedJobList:
      type: object
      required:
      - count
      - next
      - previous
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?page=4
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?page=2
        results:
          type: array
          items:
            $ref: '#/components/schemas/Job'
    PasswordRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - password
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
        code:
          type: string
          minLength: 1
          maxLength: 32
      required:
      - code
      - email
      - password
    Plan:
      type: object
      properties:
        id:
          $ref: '#/components/schemas/PlanId'
        name:
          type: string
          maxLength: 50
        monthlyJobLimit:
          type:
          - integer
          - 'null'
          maximum: 2147483647
          minimum: 0
        monthlyPriceCents:
          type:
          - integer
          - 'null'
          maximum: 2147483647
          minimum: 0
        isPurchasable:
          type: boolean
      required:
      - id
      - isPurchasable
      - monthlyJobLimit
      - monthlyPriceCents
      - name
    PlanId:
      enum:
      - free
      - pro
      - unlimited
      type: string
    PlanList:
      type: object
      properties:
        plans:
          type: array
          items:
            $ref: '#/components/schemas/Plan'
        hasSubscription:
          type: boolean
      required:
      - hasSubscription
      - plans
    PreviewProposalRequest:
      type: object
      properties:
        proposalId:
          type: string
          format: uuid
      required:
      - proposalId
    PriceDisplay:
      enum:
      - itemized
      - area_totals
      - total_only
      type: string
    Profile:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        phone:
          type:
          - string
          - 'null'
          maxLength: 50
        email:
          type:
          - string
          - 'null'
          format: email
          maxLength: 254
        address:
          type:
          - string
          - 'null'
          maxLength: 500
        licenseNo:
          type:
          - string
          - 'null'
          maxLength: 100
        taxRatePct:
          type: number
          format: double
          maximum: 30
          minimum: 0
        proposalTerms:
          type: string
          maxLength: 10000
        validityDays:
          type: integer
          maximum: 365
          minimum: 1
        updatedAt:
          type: string
          format: date-time
        logoUrl:
          type:
          - string
          - 'null'
      required:
      - address
      - email
      - licenseNo
      - logoUrl
      - name
      - phone
      - proposalTerms
      - taxRatePct
      - updatedAt
      - validityDays
    ProfileRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type:
          - string
          - 'null'
          maxLength: 50
        email:
          type:
          - string
          - 'null'
          format: email
          minLength: 1
          maxLength: 254
        address:
          type:
          - string
          - 'null'
          maxLength: 500
        licenseNo:
          type:
          - string
          - 'null'
          maxLength: 100
        taxRatePct:
          type: number
          format: double
          maximum: 30
          minimum: 0
        proposalTerms:
          type: string
          maxLength: 10000
        validityDays:
          type: integer
          maximum: 365
          minimum: 1
        updatedAt:
          type: string
          format: date-time
      required:
      - name
      - updatedAt
    Proposal:
      type: object
      properties:
        id:
          type: string
          format: uuid
        jobId:
          type: string
          format: uuid
        recipientEmail:
          type:
          - string
          - 'null'
          format: email
          maxLength: 254
        message:
          type: string
          maxLength: 5000
        updatedAt:
          type: string
          format: date-time
        revision:
          type:
          - integer
          - 'null'
        deliveryStatus:
          oneOf:
          - $ref: '#/components/schemas/DeliveryStatus'
          - $ref: '#/components/schemas/Null'
        failureReason:
          type:
          - string
          - 'null'
        messageId:
          type:
          - string
          - 'null'
        attemptedAt:
          type:
          - string
          - 'null'
          format: date-time
        sentAt:
          type:
          - string
          - 'null'
          format: date-time
        pdfKey:
          type:
          - string
          - 'null'
        pdfSha256:
          type:
          - string
          - 'null'
        pageCount:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
      - attemptedAt
      - createdAt
      - deliveryStatus
      - failureReason
      - id
      - jobId
      - message
      - messageId
      - pageCount
      - pdfKey
      - pdfSha256
      - recipientEmail
      - revision
      - sentAt
      - updatedAt
    ProposalFiles:
      type: object
      description: Relative URLs that need no Authorization header, and work until
        `expiresAt`.
      properties:
        proposal:
          $ref: '#/components/schemas/Proposal'
        fileName:
          type: string
        pdfUrl:
          type: string
        pageUrls:
          type: array
          items:
            type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - fileName
      - pageUrls
      - pdfUrl
      - proposal
    ProposalRequest:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        recipientEmail:
          type:
          - string
          - 'null'
          format: email
          minLength: 1
          maxLength: 254
        message:
          type: string
          maxLength: 5000
        updatedAt:
          type: string
          format: date-time
      required:
      - jobId
      - updatedAt
    Quote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        jobId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/QuoteKind'
        priceDisplay:
          $ref: '#/components/schemas/PriceDisplay'
        scopeHash:
          type: string
          pattern: ^[0-9a-f]{64}$
        taxRatePct:
          type: number
          format: double
          maximum: 30
          minimum: 0
        lines:
          type: array
          items:
            $ref: '#/components/schemas/QuoteLine'
          maxItems: 1000
        updatedAt:
          type: string
          format: date-time
        subtotal:
          type: integer
        tax:
          type: integer
        total:
          type: integer
      required:
      - id
      - jobId
      - kind
      - lines
      - priceDisplay
      - scopeHash
      - subtotal
      - tax
      - taxRatePct
      - total
      - updatedAt
    QuoteKind:
      enum:
      - quote
      - estimate
      type: string
    QuoteLine:
      type: object
      properties:
        scopeItemId:
          type: string
          format: uuid
        itemHash:
          type: string
          pattern: ^[0-9a-f]{64}$
        quantity:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
        isQuantityDefaulted:
          type: boolean
          default: false
        unitPrice:
          type:
          - integer
          - 'null'
          maximum: 1000000000
          minimum: 0
        rateId:
          type:
          - string
          - 'null'
          format: uuid
        rateName:
          type:
          - string
          - 'null'
          maxLength: 200
        isOverride:
          type: boolean
          default: false
        lineTotal:
          type:
          - integer
          - 'null'
      required:
      - isOverride
      - isQuantityDefaulted
      - itemHash
      - lineTotal
      - quantity
      - rateId
      - rateName
      - scopeItemId
      - unitPrice
    QuoteLineRequest:
      type: object
      properties:
        scopeItemId:
          type: string
          format: uuid
        itemHash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        quantity:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
        isQuantityDefaulted:
          type: boolean
          default: false
        unitPrice:
          type:
          - integer
          - 'null'
          maximum: 1000000000
          minimum: 0
        rateId:
          type:
          - string
          - 'null'
          format: uuid
        rateName:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 200
        isOverride:
          type: boolean
          default: false
      required:
      - itemHash
      - quantity
      - scopeItemId
      - unitPrice
    QuoteRequest:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/QuoteKind'
        priceDisplay:
          $ref: '#/components/schemas/PriceDisplay'
        scopeHash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        taxRatePct:
          type: number
          format: double
          maximum: 30
          minimum: 0
        lines:
          type: array
          items:
            $ref: '#/components/schemas/QuoteLineRequest'
          maxItems: 1000
        updatedAt:
          type: string
          format: date-time
      required:
      - jobId
      - lines
      - scopeHash
      - updatedAt
    Rate:
      type: object
      properties:
        id:
          type: string
          format: uuid
        trade:
          type: string
          maxLength: 200
        name:
          type: string
          maxLength: 200
        unit:
          type: string
          maxLength: 200
        unitPrice:
          type: integer
          maximum: 1000000000
          minimum: 0
        updatedAt:
          type: string
          format: date-time
      required:
      - id
      - name
      - trade
      - unit
      - unitPrice
      - updatedAt
    RateFileRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    RateImportPreview:
      type: object
      properties:
        rates:
          type: array
          items:
            $ref: '#/components/schemas/RateRow'
        skippedRows:
          type: array
          items:
            $ref: '#/components/schemas/SkippedRow'
      required:
      - rates
      - skippedRows
    RateImportRequest:
      type: object
      properties:
        rates:
          type: array
          items:
            $ref: '#/components/schemas/ImportedRateRequest'
          maxItems: 5000
      required:
      - rates
    RateImportResult:
      type: object
      properties:
        addedCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
      required:
      - addedCount
      - unchangedCount
      - updatedCount
    RateRequest:
      type: object
      properties:
        trade:
          type: string
          minLength: 1
          maxLength: 200
        name:
          type: string
          minLength: 1
          maxLength: 200
        unit:
          type: string
          minLength: 1
          maxLength: 200
        unitPrice:
          type: integer
          maximum: 1000000000
          minimum: 0
        updatedAt:
          type: string
          format: date-time
      required:
      - name
      - trade
      - unit
      - unitPrice
      - updatedAt
    RateRow:
      type: object
      properties:
        rowNumber:
          type: integer
        trade:
          type:
          - string
          - 'null'
        name:
          type: string
        unit:
          type:
          - string
          - 'null'
        unitPrice:
          type: integer
      required:
      - name
      - rowNumber
      - trade
      - unit
      - unitPrice
    RecordType:
      enum:
      - job
      - item
      - rate
      - template
      - quote
      - proposal
      - transcript
      type: string
    Recording:
      type: object
      properties:
        id:
          type: string
          format: uuid
        durationSec:
          type: integer
        sizeBytes:
          type: integer
      required:
      - durationSec
      - id
      - sizeBytes
    RecordingReceipt:
      type: object
      properties:
        remoteKey:
          type: string
        sha256:
          type: string
        md5:
          type: string
        sizeBytes:
          type: integer
        durationSec:
          type: integer
      required:
      - durationSec
      - md5
      - remoteKey
      - sha256
      - sizeBytes
    RecordingRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        durationSec:
          type: integer
        sizeBytes:
          type: integer
      required:
      - durationSec
      - id
      - sizeBytes
    RecordingUploadRequest:
      type: object
      properties:
        recordingId:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
      - recordingId
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    ScopeItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        jobId:
          type: string
          format: uuid
        area:
          type: string
          maxLength: 200
        trade:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        quantity:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000000
          minimum: 0
        unit:
          type:
          - string
          - 'null'
          maxLength: 200
        quantityExpression:
          type:
          - string
          - 'null'
          maxLength: 200
        flag:
          $ref: '#/components/schemas/ItemFlag'
        flagReason:
          type:
          - string
          - 'null'
          maxLength: 2000
        sourceSegmentIdx:
          type:
          - integer
          - 'null'
          maximum: 2147483647
          minimum: 0
        rateId:
          type:
          - string
          - 'null'
          format: uuid
        isExcluded:
          type: boolean
        sortOrder:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        updatedAt:
          type: string
          format: date-time
      required:
      - area
      - description
      - flag
      - flagReason
      - id
      - isExcluded
      - jobId
      - quantity
      - quantityExpression
      - rateId
      - sortOrder
      - sourceSegmentIdx
      - trade
      - unit
      - updatedAt
    ScopeItemRequest:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        area:
          type: string
          minLength: 1
          maxLength: 200
        trade:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          minLength: 1
          maxLength: 2000
        quantity:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000000
          minimum: 0
        unit:
          type:
          - string
          - 'null'
          maxLength: 200
        quantityExpression:
          type:
          - string
          - 'null'
          maxLength: 200
        flag:
          $ref: '#/components/schemas/ItemFlag'
        flagReason:
          type:
          - string
          - 'null'
          maxLength: 2000
        sourceSegmentIdx:
          type:
          - integer
          - 'null'
          maximum: 2147483647
          minimum: 0
        rateId:
          type:
          - string
          - 'null'
          format: uuid
        isExcluded:
          type: boolean
        sortOrder:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        updatedAt:
          type: string
          format: date-time
      required:
      - area
      - description
      - jobId
      - trade
      - updatedAt
    SearchResult:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        segmentIndex:
          type:
          - integer
          - 'null'
        itemId:
          type:
          - string
          - 'null'
          format: uuid
        startSec:
          type:
          - number
          - 'null'
          format: double
        text:
          type: string
      required:
      - itemId
      - jobId
      - segmentIndex
      - startSec
      - text
    SearchResults:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SearchResult'
      required:
      - results
    SendProposalRequest:
      type: object
      properties:
        proposalId:
          type: string
          format: uuid
        recipientEmail:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        message:
          type: string
          default: ''
          maxLength: 5000
        pdfSha256:
          type: string
          minLength: 1
          description: Of the previewed PDF. Sending any other PDF is refused.
        shouldCopySelf:
          type: boolean
          default: false
        isResend:
          type: boolean
          default: false
          description: Sends a proposal again whose delivery status is `pending`.
      required:
      - proposalId
      - recipientEmail
    SendResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        jobId:
          type: string
          format: uuid
        recipientEmail:
          type:
          - string
          - 'null'
          format: email
          maxLength: 254
        message:
          type: string
          maxLength: 5000
        updatedAt:
          type: string
          format: date-time
        revision:
          type:
          - integer
          - 'null'
        deliveryStatus:
          oneOf:
          - $ref: '#/components/schemas/DeliveryStatus'
          - $ref: '#/components/schemas/Null'
        failureReason:
          type:
          - string
          - 'null'
        messageId:
          type:
          - string
          - 'null'
        attemptedAt:
          type:
          - string
          - 'null'
          format: date-time
        sentAt:
          type:
          - string
          - 'null'
          format: date-time
        pdfKey:
          type:
          - string
          - 'null'
        pdfSha256:
          type:
          - string
          - 'null'
        pageCount:
          type: integer
        createdAt:
          type: string
          format: date-time
        hasCopyFailed:
          type: boolean
      required:
      - attemptedAt
      - createdAt
      - deliveryStatus
      - failureReason
      - hasCopyFailed
      - id
      - jobId
      - message
      - messageId
      - pageCount
      - pdfKey
      - pdfSha256
      - recipientEmail
      - revision
      - sentAt
      - updatedAt
    SkippedRow:
      type: object
      properties:
        rowNumber:
          type: integer
        name:
          type: string
        reason:
          type: string
      required:
      - name
      - reason
      - rowNumber
    Template:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        jobType:
          type: string
          maxLength: 200
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/TemplateTask'
          maxItems: 1000
        updatedAt:
          type: string
          format: date-time
        isStarter:
          type: boolean
      required:
      - id
      - isStarter
      - jobType
      - name
      - tasks
      - updatedAt
    TemplateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        jobType:
          type: string
          maxLength: 200
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/TemplateTaskRequest'
          maxItems: 1000
        updatedAt:
          type: string
          format: date-time
      required:
      - name
      - updatedAt
    TemplateTask:
      type: object
      properties:
        area:
          type: string
          maxLength: 200
        trade:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 2000
      required:
      - area
      - description
      - trade
    TemplateTaskRequest:
      type: object
      properties:
        area:
          type: string
          minLength: 1
          maxLength: 200
        trade:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - area
      - description
      - trade
    Tombstone:
      type: object
      properties:
        recordType:
          $ref: '#/components/schemas/RecordType'
        id:
          type: string
          format: uuid
        jobId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - id
      - jobId
      - recordType
    Transcript:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        language:
          type: string
        segments:
          type: array
          items:
            $ref: '#/components/schemas/TranscriptSegment'
        updatedAt:
          type: string
          format: date-time
      required:
      - jobId
      - language
      - segments
      - updatedAt
    TranscriptSegment:
      type: object
      properties:
        startSec:
          type: number
          format: double
        endSec:
          type: number
          format: double
        speaker:
          type:
          - string
          - 'null'
        text:
          type: string
      required:
      - endSec
      - speaker
      - startSec
      - text
    Usage:
      type: object
      properties:
        jobCount:
          type: integer
        monthlyJobLimit:
          type:
          - integer
          - 'null'
        resetsAt:
          type: string
          format: date-time
      required:
      - jobCount
      - monthlyJobLimit
      - resetsAt
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
