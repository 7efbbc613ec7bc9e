openapi: 3.0.3
info:
  title: Portside API
  version: '1'
paths:
  /ads/availability:
    get:
      operationId: adsAvailabilityRetrieve
      tags:
      - ads
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdAvailability'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /ads/verify:
    post:
      operationId: adsVerifyCreate
      tags:
      - ads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdVerificationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FreeTime'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /ads/views:
    post:
      operationId: adsViewsCreate
      tags:
      - ads
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdView'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /albums/{albumId}:
    get:
      operationId: getAlbum
      parameters:
      - in: path
        name: albumId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - albums
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Album'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /artists/{artistId}:
    get:
      operationId: getArtist
      parameters:
      - in: path
        name: artistId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - artists
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ArtistProfile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /artists/{artistId}/tracks:
    get:
      operationId: listArtistTracks
      parameters:
      - in: path
        name: artistId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - artists
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTrackList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/code:
    post:
      operationId: authCodeCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /auth/renewal:
    post:
      operationId: authRenewalCreate
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/session:
    post:
      operationId: authSessionCreate
      tags:
      - auth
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
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: authSessionDestroy
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /auth/web-link:
    post:
      operationId: authWebLinkCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WebPathRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WebLink'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /crews/{artistId}:
    get:
      operationId: crewsRetrieve
      description: Members only. GET /messages lists the board's threads.
      parameters:
      - in: path
        name: artistId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - crews
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CrewBoard'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: healthRetrieve
      description: Reply 204 while the database opens. Redis is left out, because
        the API works without it.
      tags:
      - health
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /home:
    get:
      operationId: getHome
      tags:
      - home
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /library/downloads:
    get:
      operationId: listDownloads
      tags:
      - library
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DownloadList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /library/downloads/{trackId}:
    put:
      operationId: saveDownload
      parameters:
      - in: path
        name: trackId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - library
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DownloadUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: removeDownload
      parameters:
      - in: path
        name: trackId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - library
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /library/like-ids:
    get:
      operationId: listLikeIds
      tags:
      - library
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LikeIds'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /library/likes:
    get:
      operationId: listLikes
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - library
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTrackList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /library/likes/{trackId}:
    put:
      operationId: likeTrack
      parameters:
      - in: path
        name: trackId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - library
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: unlikeTrack
      parameters:
      - in: path
        name: trackId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - library
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /library/playlists:
    get:
      operationId: listPlaylists
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - library
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPlaylistSummaryList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createPlaylist
      tags:
      - library
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlaylistNameRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Playlist'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /library/playlists/{playlistId}:
    get:
      operationId: getPlaylist
      parameters:
      - in: path
        name: playlistId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - library
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Playlist'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: renamePlaylist
      parameters:
      - in: path
        name: playlistId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - library
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPlaylistNameRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Playlist'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deletePlaylist
      parameters:
      - in: path
        name: playlistId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - library
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /library/playlists/{playlistId}/moves:
    post:
      operationId: movePlaylistTrack
      parameters:
      - in: path
        name: playlistId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - library
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlaylistMoveRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /library/playlists/{playlistId}/tracks/{trackId}:
    put:
      operationId: addPlaylistTrack
      parameters:
      - in: path
        name: playlistId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      - in: path
        name: trackId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - library
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: removePlaylistTrack
      parameters:
      - in: path
        name: playlistId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      - in: path
        name: trackId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - library
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: meRetrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: mePartialUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserChangeRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: meDestroy
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/achievements:
    get:
      operationId: meAchievementsRetrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Achievements'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/badges/seen:
    post:
      operationId: meBadgesSeenCreate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BadgesSeenRequest'
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/blocks:
    get:
      operationId: meBlocksList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBlockedUserList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/blocks/{userId}:
    put:
      operationId: meBlocksUpdate
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: meBlocksDestroy
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/ledgers:
    get:
      operationId: listLedgers
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/ledgers/{month}:
    get:
      operationId: getLedger
      parameters:
      - in: path
        name: month
        schema:
          type: string
          pattern: ^20[0-9]{2}-(0[1-9]|1[0-2])$
        required: true
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ledger'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/recent-tracks:
    get:
      operationId: meRecentTracksRetrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecentTracks'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /messages:
    get:
      operationId: messagesList
      description: The messages of one discussion or Crew thread, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: parentId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      - in: query
        name: parentType
        schema:
          enum:
          - show
          - showChat
          - talk
          - crew
          type: string
          x-spec-enum-id: 2bfdf881a9aac425
          minLength: 1
        required: true
      - in: query
        name: threadId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
      tags:
      - messages
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: messagesCreate
      description: The messages of one discussion or Crew thread, newest first.
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /messages/{messageId}:
    get:
      operationId: messagesRetrieve
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - messages
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: messagesDestroy
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - messages
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /moderation/ads/{targetId}/stream:
    get:
      operationId: moderationAdsStreamRetrieve
      description: Return a URL that plays a reported track or ad, also while it is
        hidden.
      parameters:
      - in: path
        name: targetId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewMedia'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /moderation/decisions:
    get:
      operationId: moderationDecisionsList
      description: List the decision log, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDecisionList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: moderationDecisionsCreate
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDecisionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Decision'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /moderation/queue:
    get:
      operationId: moderationQueueList
      description: List open reports, grouped by target, oldest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedQueueItemList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /moderation/restrictions:
    get:
      operationId: moderationRestrictionsList
      description: List what is currently hidden, suspended or banned.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: targetType
        schema:
          enum:
          - track
          - show
          - ad
          - artist
          - user
          type: string
          x-spec-enum-id: ca44f8bb0095ba5e
          minLength: 1
        required: true
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedActionableTargetList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /moderation/tracks/{targetId}/stream:
    get:
      operationId: moderationTracksStreamRetrieve
      description: Return a URL that plays a reported track or ad, also while it is
        hidden.
      parameters:
      - in: path
        name: targetId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewMedia'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /notifications:
    get:
      operationId: notificationsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /notifications/read:
    post:
      operationId: notificationsReadCreate
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationsReadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /plays:
    post:
      operationId: playsCreate
      description: Acknowledge each play. A rejected play should not be sent again.
      tags:
      - plays
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlayUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlayUploadResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /ports:
    get:
      operationId: searchPorts
      parameters:
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - ports
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PortPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /ports/{portId}/artists:
    get:
      operationId: listPortArtists
      description: The artists whose home is the port, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: portId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - ports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedArtistSummaryList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /ports/{portId}/report:
    get:
      operationId: getPortReport
      parameters:
      - in: path
        name: portId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      - in: query
        name: weekStart
        schema:
          type: string
          format: date
        description: Any date of the week. Defaults to the port's current week.
      tags:
      - ports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PortReport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /ports/nearest:
    get:
      operationId: getNearestPort
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - ports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Port'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /reports:
    post:
      operationId: reportsCreate
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /search:
    get:
      operationId: searchCatalog
      parameters:
      - in: query
        name: portOnly
        schema:
          type: boolean
          default: false
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - search
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResults'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /shows:
    get:
      operationId: showsList
      description: List upcoming shows, soonest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: scope
        schema:
          enum:
          - port
          - tour
          - portAll
          - touring
          type: string
          x-spec-enum-id: 12dc660239caae60
          default: port
          minLength: 1
      tags:
      - shows
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShowPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /shows/{showId}:
    get:
      operationId: showsRetrieve
      parameters:
      - in: path
        name: showId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - shows
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShowDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /shows/{showId}/hot-vote:
    put:
      operationId: showsHotVoteUpdate
      parameters:
      - in: path
        name: showId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - shows
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShowDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: showsHotVoteDestroy
      parameters:
      - in: path
        name: showId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - shows
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShowDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /shows/{showId}/rsvp:
    put:
      operationId: showsRsvpUpdate
      parameters:
      - in: path
        name: showId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - shows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RsvpRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShowDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: showsRsvpDestroy
      parameters:
      - in: path
        name: showId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - shows
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShowDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /talk/posts:
    get:
      operationId: talkPostsList
      description: The posts in the listener's port, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: tag
        schema:
          type: string
      tags:
      - talk
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTalkPostList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: talkPostsCreate
      description: The posts in the listener's port, newest first.
      tags:
      - talk
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTalkPostRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TalkPost'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /talk/posts/{postId}:
    get:
      operationId: talkPostsRetrieve
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - talk
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TalkPost'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: talkPostsDestroy
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - talk
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /talk/tags:
    get:
      operationId: talkTagsRetrieve
      description: List the most used tags in the listener's port.
      tags:
      - talk
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PopularTagList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /tracks/{trackId}:
    get:
      operationId: getTrack
      parameters:
      - in: path
        name: trackId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - tracks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Track'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /tracks/{trackId}/download:
    get:
      operationId: getDownloadUrl
      parameters:
      - in: query
        name: quality
        schema:
          enum:
          - low
          - normal
          - high
          type: string
          x-spec-enum-id: a0841586eea7b088
          default: normal
          minLength: 1
      - in: path
        name: trackId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - tracks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DownloadUrl'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /tracks/{trackId}/reports:
    post:
      operationId: tracksReportsCreate
      parameters:
      - in: path
        name: trackId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - tracks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTrackReportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /tracks/{trackId}/stream:
    get:
      operationId: getStreamUrl
      parameters:
      - in: query
        name: quality
        schema:
          enum:
          - low
          - normal
          - high
          type: string
          x-spec-enum-id: a0841586eea7b088
          default: normal
          minLength: 1
      - in: path
        name: trackId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - tracks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StreamUrl'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
components:
  schemas:
    Achievements:
      type: object
      properties:
        streak:
          $ref: '#/components/schemas/Streak'
        history:
          type: array
          items:
            $ref: '#/components/schemas/ListeningDay'
          description: Every day from a Monday until today.
        challenges:
          type: array
          items:
            $ref: '#/components/schemas/ChallengeProgress'
        badges:
          type: array
          items:
            $ref: '#/components/schemas/Badge'
      required:
      - badges
      - challenges
      - history
      - streak
    ActionableTarget:
      type: object
      properties:
        target:
          $ref: '#/components/schemas/Target'
        availableActions:
          type: array
          items:
            enum:
            - dismiss
            - hide
            - remove
            - suspend
            - ban
            - unhide
            - reinstate
            - unban
            type: string
            x-spec-enum-id: 218dd043ca2e2d67
          description: Empty for the moderator's own content.
      required:
      - availableActions
      - target
    AdAvailability:
      type: object
      properties:
        available:
          type: boolean
        reason:
          enum:
          - paid_tier
          - balance_sufficient
          - daily_limit
          - no_ad
          - null
          type: string
          x-spec-enum-id: a2578ed07d104dfc
          nullable: true
      required:
      - available
      - reason
    AdVerificationRequest:
      type: object
      properties:
        networkTxnId:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - networkTxnId
    AdView:
      type: object
      properties:
        networkTxnId:
          type: string
        adId:
          type: string
          pattern: ^[0-9]{1,18}$
        sponsorName:
          type: string
        videoUrl:
          type: string
        durationSec:
          type: integer
      required:
      - adId
      - durationSec
      - networkTxnId
      - sponsorName
      - videoUrl
    Album:
      type: object
      description: Serializes an AlbumDetail.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        title:
          type: string
        artist:
          $ref: '#/components/schemas/ArtistSummary'
        artwork:
          allOf:
          - $ref: '#/components/schemas/Artwork'
          nullable: true
          readOnly: true
        releaseDate:
          type: string
          format: date
          nullable: true
        humanCertifiedAt:
          type: string
          format: date-time
          nullable: true
        tracks:
          type: array
          items:
            $ref: '#/components/schemas/Track'
      required:
      - artist
      - artwork
      - humanCertifiedAt
      - id
      - releaseDate
      - title
      - tracks
    AlbumReference:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        title:
          type: string
      required:
      - id
      - title
    AlbumSummary:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        title:
          type: string
        artist:
          $ref: '#/components/schemas/ArtistReference'
        artwork:
          allOf:
          - $ref: '#/components/schemas/Artwork'
          nullable: true
          readOnly: true
        releaseDate:
          type: string
          format: date
          nullable: true
      required:
      - artist
      - artwork
      - id
      - releaseDate
      - title
    ArtistProfile:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        name:
          type: string
        artwork:
          allOf:
          - $ref: '#/components/schemas/Artwork'
          nullable: true
          readOnly: true
        bio:
          type: string
        homePort:
          $ref: '#/components/schemas/Port'
        humanCertifiedAt:
          type: string
          format: date-time
        tracks:
          type: array
          items:
            $ref: '#/components/schemas/Track'
          description: The start of /artists/{id}/tracks.
        trackCount:
          type: integer
        albums:
          type: array
          items:
            $ref: '#/components/schemas/AlbumSummary'
        shows:
          type: array
          items:
            $ref: '#/components/schemas/Show'
        crewEnabled:
          type: boolean
        crew:
          allOf:
          - $ref: '#/components/schemas/CrewCard'
          nullable: true
        percentile:
          type: integer
          nullable: true
          description: 0 to 99. The viewer is in the top 100 − percentile percent.
      required:
      - albums
      - artwork
      - bio
      - crew
      - crewEnabled
      - homePort
      - humanCertifiedAt
      - id
      - name
      - percentile
      - shows
      - trackCount
      - tracks
    ArtistReference:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        name:
          type: string
      required:
      - id
      - name
    ArtistSummary:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        name:
          type: string
        artwork:
          allOf:
          - $ref: '#/components/schemas/Artwork'
          nullable: true
          readOnly: true
      required:
      - artwork
      - id
      - name
    Artwork:
      type: object
      description: URL paths of square JPEG images, relative to the server's origin.
      properties:
        small:
          type: string
        medium:
          type: string
        large:
          type: string
      required:
      - large
      - medium
      - small
    Author:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        displayName:
          type: string
        artist:
          allOf:
          - $ref: '#/components/schemas/ArtistSummary'
          nullable: true
      required:
      - artist
      - displayName
      - id
    Badge:
      type: object
      properties:
        id:
          enum:
          - topListener
          - localArtists
          - newArtists
          - minutes
          - firstPlay
          - streak3
          - streak7
          - streak30
          - streak100
          - artists25
          type: string
          x-spec-enum-id: faa0f7fef24a1014
        name:
          type: string
        description:
          type: string
        isEarned:
          type: boolean
        isUnseen:
          type: boolean
        awards:
          type: array
          items:
            $ref: '#/components/schemas/BadgeAward'
          description: Newest first.
      required:
      - awards
      - description
      - id
      - isEarned
      - isUnseen
      - name
    BadgeAward:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        earnedAt:
          type: string
          format: date-time
        artist:
          allOf:
          - $ref: '#/components/schemas/ArtistSummary'
          nullable: true
        challengeTitle:
          type: string
          nullable: true
        isActive:
          type: boolean
          description: False once a Top 1% award has lapsed.
        isSeen:
          type: boolean
      required:
      - artist
      - challengeTitle
      - earnedAt
      - id
      - isActive
      - isSeen
    BadgesSeenRequest:
      type: object
      properties:
        awardIds:
          type: array
          items:
            type: string
            pattern: ^[0-9]{1,18}$
          description: Omit to mark all awards.
          maxItems: 1000
    BlockedUser:
      type: object
      description: Serializes a Block as the user whom it blocks.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        displayName:
          type: string
      required:
      - displayName
      - id
    ChallengeProgress:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        goalType:
          enum:
          - minutes
          - newArtists
          - localArtists
          type: string
          x-spec-enum-id: 7b62aff323e2bb0a
        title:
          type: string
        target:
          type: integer
        progress:
          type: integer
          description: At most target.
        isCompleted:
          type: boolean
        badgeId:
          enum:
          - topListener
          - localArtists
          - newArtists
          - minutes
          - firstPlay
          - streak3
          - streak7
          - streak30
          - streak100
          - artists25
          type: string
          x-spec-enum-id: faa0f7fef24a1014
        weekStart:
          type: string
          format: date
        endsAt:
          type: string
          format: date-time
      required:
      - badgeId
      - endsAt
      - goalType
      - id
      - isCompleted
      - progress
      - target
      - title
      - weekStart
    CrewBoard:
      type: object
      properties:
        artist:
          $ref: '#/components/schemas/ArtistSummary'
        memberCount:
          type: integer
        earlyTracks:
          type: array
          items:
            $ref: '#/components/schemas/Track'
      required:
      - artist
      - earlyTracks
      - memberCount
    CrewCard:
      type: object
      properties:
        isMember:
          type: boolean
        webPriceLabel:
          type: string
          nullable: true
          description: Null when the Crew is not for sale or prices are hidden.
      required:
      - isMember
      - webPriceLabel
    CrewFee:
      type: object
      properties:
        artist:
          $ref: '#/components/schemas/ArtistSummary'
        feeCents:
          type: integer
        amountCents:
          type: integer
          description: The artist's 70% of the fee.
      required:
      - amountCents
      - artist
      - feeCents
    Decision:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        action:
          enum:
          - dismiss
          - hide
          - remove
          - suspend
          - ban
          - unhide
          - reinstate
          - unban
          type: string
          x-spec-enum-id: 218dd043ca2e2d67
        target:
          allOf:
          - $ref: '#/components/schemas/Target'
          nullable: true
        moderator:
          allOf:
          - $ref: '#/components/schemas/UserReference'
          nullable: true
          description: Null for an automatic hide.
        reason:
          type: string
        reportCount:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
      - action
      - createdAt
      - id
      - moderator
      - reason
      - reportCount
      - target
    DeviceRequest:
      type: object
      properties:
        name:
          type: string
          default: ''
          maxLength: 100
        platform:
          type: string
          default: ''
          maxLength: 20
        appVersion:
          type: string
          default: ''
          maxLength: 40
    Download:
      type: object
      properties:
        trackId:
          type: string
          pattern: ^[0-9]{1,18}$
        quality:
          enum:
          - low
          - normal
          - high
          type: string
          x-spec-enum-id: a0841586eea7b088
        state:
          enum:
          - queued
          - downloading
          - done
          - failed
          type: string
          x-spec-enum-id: 7639b82ca9ab2f9e
        bytes:
          type: integer
        availability:
          enum:
          - available
          - crewOnly
          - hidden
          - removed
          type: string
          x-spec-enum-id: a2bf1683430227eb
      required:
      - availability
      - bytes
      - quality
      - state
      - trackId
    DownloadList:
      type: object
      description: Always one page, so that a track which is absent has been removed
        from the device.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Download'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    DownloadUpdateRequest:
      type: object
      properties:
        quality:
          enum:
          - low
          - normal
          - high
          type: string
          x-spec-enum-id: a0841586eea7b088
          default: normal
        state:
          enum:
          - queued
          - downloading
          - done
          - failed
          type: string
          x-spec-enum-id: 7639b82ca9ab2f9e
          default: queued
        bytes:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
    DownloadUrl:
      type: object
      properties:
        url:
          type: string
        expiresAt:
          type: string
          format: date-time
        bytes:
          type: integer
      required:
      - bytes
      - expiresAt
      - url
    FeaturedAlbum:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        title:
          type: string
        artist:
          $ref: '#/components/schemas/ArtistReference'
        artwork:
          allOf:
          - $ref: '#/components/schemas/Artwork'
          nullable: true
          readOnly: true
        releaseDate:
          type: string
          format: date
          nullable: true
        isNew:
          type: boolean
          description: Released in the last 7 days.
      required:
      - artist
      - artwork
      - id
      - isNew
      - releaseDate
      - title
    FreeTime:
      type: object
      properties:
        adMinutesLeft:
          type: integer
        freeSecondsLeft:
          type: integer
      required:
      - adMinutesLeft
      - freeSecondsLeft
    Home:
      type: object
      properties:
        port:
          allOf:
          - $ref: '#/components/schemas/Port'
          nullable: true
        localArtists:
          type: array
          items:
            $ref: '#/components/schemas/ArtistSummary'
        featuredAlbum:
          allOf:
          - $ref: '#/components/schemas/FeaturedAlbum'
          nullable: true
        touringArtists:
          type: array
          items:
            $ref: '#/components/schemas/TouringArtist'
        recentTracks:
          type: array
          items:
            $ref: '#/components/schemas/Track'
        streak:
          $ref: '#/components/schemas/Streak'
        challenges:
          type: array
          items:
            $ref: '#/components/schemas/ChallengeProgress'
        portReport:
          allOf:
          - $ref: '#/components/schemas/ReportTeaser'
          nullable: true
        nearbyPorts:
          type: array
          items:
            $ref: '#/components/schemas/NearbyPort'
          description: Empty when the port has artists.
      required:
      - challenges
      - featuredAlbum
      - localArtists
      - nearbyPorts
      - port
      - portReport
      - recentTracks
      - streak
      - touringArtists
    LeaderboardEntry:
      type: object
      properties:
        rank:
          type: integer
        userId:
          type: string
          pattern: ^[0-9]{1,18}$
        displayName:
          type: string
        seconds:
          type: integer
      required:
      - displayName
      - rank
      - seconds
      - userId
    Ledger:
      type: object
      properties:
        month:
          type: string
          description: YYYY-MM, in UTC.
        status:
          enum:
          - open
          - closed
          - paid
          type: string
          x-spec-enum-id: e4c38e0c5f876c0b
          description: The figures are an estimate while this is open.
        closesAt:
          type: string
          format: date-time
        revenueCents:
          type: integer
          description: Payments plus whole cents of ad revenue.
        artistPoolCents:
          type: integer
          description: 70% of revenue, plus the carry in.
        paymentCents:
          type: integer
          description: Paid-tier payments, net of refunds.
        adRevenueMicros:
          type: integer
          description: 10,000 micros are one cent.
        platformCents:
          type: integer
        carryInCents:
          type: integer
          description: The pool of earlier months with no plays.
        carryOutCents:
          type: integer
          description: The pool, if this month has no plays.
        carryInMicros:
          type: integer
          description: Earlier ad revenue below one cent.
        carryOutMicros:
          type: integer
          description: Ad revenue left below one cent.
        totalSeconds:
          type: integer
        lines:
          type: array
          items:
            $ref: '#/components/schemas/PayoutLine'
          description: Most seconds first.
        crewFees:
          type: array
          items:
            $ref: '#/components/schemas/CrewFee'
          description: Booked apart from revenue and the pool.
      required:
      - adRevenueMicros
      - artistPoolCents
      - carryInCents
      - carryInMicros
      - carryOutCents
      - carryOutMicros
      - closesAt
      - crewFees
      - lines
      - month
      - paymentCents
      - platformCents
      - revenueCents
      - status
      - totalSeconds
    LedgerList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LedgerSummary'
        next:
          type: string
          nullable: true
          description: 'Always null: the list is complete.'
      required:
      - next
      - results
    LedgerSummary:
      type: object
      properties:
        month:
          type: string
          description: YYYY-MM, in UTC.
        status:
          enum:
          - open
          - closed
          - paid
          type: string
          x-spec-enum-id: e4c38e0c5f876c0b
          description: The figures are an estimate while this is open.
        closesAt:
          type: string
          format: date-time
        revenueCents:
          type: integer
          description: Payments plus whole cents of ad revenue.
        artistPoolCents:
          type: integer
          description: 70% of revenue, plus the carry in.
      required:
      - artistPoolCents
      - closesAt
      - month
      - revenueCents
      - status
    LikeIds:
      type: object
      properties:
        trackIds:
          type: array
          items:
            type: string
            pattern: ^[0-9]{1,18}$
      required:
      - trackIds
    ListeningDay:
      type: object
      properties:
        date:
          type: string
          format: date
        seconds:
          type: integer
        isGoalMet:
          type: boolean
      required:
      - date
      - isGoalMet
      - seconds
    Message:
      type: object
      description: A show comment, a chat message, a Talk reply or a Crew post.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        author:
          allOf:
          - $ref: '#/components/schemas/Author'
          nullable: true
        body:
          type: string
        replyCount:
          type: integer
        createdAt:
          type: string
          format: date-time
        isDeleted:
          type: boolean
        parentType:
          enum:
          - show
          - showChat
          - talk
          - crew
          type: string
          x-spec-enum-id: 2bfdf881a9aac425
        parentId:
          type: string
          pattern: ^[0-9]{1,18}$
        threadId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        clientId:
          type: string
      required:
      - author
      - body
      - clientId
      - createdAt
      - id
      - isDeleted
      - parentId
      - parentType
      - replyCount
      - threadId
    NearbyPort:
      type: object
      properties:
        port:
          $ref: '#/components/schemas/Port'
        distanceKm:
          type: integer
        artists:
          type: array
          items:
            $ref: '#/components/schemas/ArtistSummary'
      required:
      - artists
      - distanceKm
      - port
    NewDecisionRequest:
      type: object
      properties:
        targetType:
          enum:
          - track
          - talkPost
          - message
          - show
          - ad
          - artist
          - user
          - displayName
          type: string
          x-spec-enum-id: 08738f524899c88b
        targetId:
          type: string
          pattern: ^[0-9]{1,18}$
        action:
          enum:
          - dismiss
          - hide
          - remove
          - suspend
          - ban
          - unhide
          - reinstate
          - unban
          type: string
          x-spec-enum-id: 218dd043ca2e2d67
        reason:
          type: string
          description: Sent to the owner. Required for hide, remove, suspend and ban.
          maxLength: 300
      required:
      - action
      - targetId
      - targetType
    NewMessageRequest:
      type: object
      properties:
        parentType:
          enum:
          - show
          - showChat
          - talk
          - crew
          type: string
          x-spec-enum-id: 2bfdf881a9aac425
        parentId:
          type: string
          pattern: ^[0-9]{1,18}$
        threadId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        body:
          type: string
          minLength: 1
          maxLength: 2000
        clientId:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - body
      - clientId
      - parentId
      - parentType
    NewReportRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
        targetType:
          enum:
          - track
          - talkPost
          - message
          - show
          - ad
          - artist
          - displayName
          type: string
          x-spec-enum-id: e922c0e780a192aa
        targetId:
          type: string
          pattern: ^[0-9]{1,18}$
      required:
      - reason
      - targetId
      - targetType
    NewTalkPostRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          minLength: 1
          maxLength: 5000
        tags:
          type: array
          items:
            type: string
          minItems: 1
          maxItems: 3
        clientId:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - body
      - tags
      - title
    NewTrackReportRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
    Notification:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        kind:
          enum:
          - reply
          - badge
          - earlyTrack
          - newShow
          - chatOpen
          - showChange
          - moderation
          type: string
          x-spec-enum-id: 4113e30339bf4730
        title:
          type: string
        body:
          type: string
        linkPath:
          type: string
        createdAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
      required:
      - body
      - createdAt
      - id
      - kind
      - linkPath
      - readAt
      - title
    NotificationsReadRequest:
      type: object
      properties:
        upToId:
          type: string
          pattern: ^[0-9]{1,18}$
      required:
      - upToId
    PaginatedActionableTargetList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ActionableTarget'
        next:
          type: string
          nullable: true
    PaginatedArtistSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ArtistSummary'
        next:
          type: string
          nullable: true
    PaginatedBlockedUserList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BlockedUser'
        next:
          type: string
          nullable: true
    PaginatedDecisionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Decision'
        next:
          type: string
          nullable: true
    PaginatedMessageList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: string
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          nullable: true
    PaginatedPlaylistSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PlaylistSummary'
        next:
          type: string
          nullable: true
    PaginatedQueueItemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/QueueItem'
        next:
          type: string
          nullable: true
    PaginatedTalkPostList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TalkPost'
        next:
          type: string
          nullable: true
    PaginatedTrackList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Track'
        next:
          type: string
          nullable: true
    PatchedPlaylistNameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
    PatchedUserChangeRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 40
        portId:
          type: string
          pattern: ^[0-9]{1,18}$
        isOnLeaderboards:
          type: boolean
        mutedNotificationKinds:
          type: array
          items:
            enum:
            - reply
            - badge
            - earlyTrack
            - newShow
            - chatOpen
            - showChange
            type: string
            x-spec-enum-id: f3c6110d6df2dd65
    PayoutLine:
      type: object
      properties:
        artist:
          $ref: '#/components/schemas/ArtistSummary'
        seconds:
          type: integer
        shareRatio:
          type: number
          format: double
        amountCents:
          type: integer
      required:
      - amountCents
      - artist
      - seconds
      - shareRatio
    PlayReportRequest:
      type: object
      properties:
        trackId:
          type: string
          pattern: ^[0-9]{1,18}$
        startedAt:
          type: string
          format: date-time
        secondsPlayed:
          type: integer
          minimum: 0
        offline:
          type: boolean
          default: false
        timeZone:
          type: string
          nullable: true
          description: An IANA name. The port's time zone replaces a missing or unknown
            one.
      required:
      - secondsPlayed
      - startedAt
      - trackId
    PlayResult:
      type: object
      properties:
        trackId:
          type: string
          nullable: true
        startedAt:
          type: string
          nullable: true
        status:
          enum:
          - accepted
          - rejected
          type: string
          x-spec-enum-id: 720e9980328bb3f1
        code:
          enum:
          - invalid
          - unknown_track
          - started_in_future
          - started_too_long_ago
          - null
          type: string
          x-spec-enum-id: d5cfbea36efddebe
          nullable: true
      required:
      - code
      - startedAt
      - status
      - trackId
    PlayUploadRequest:
      type: object
      properties:
        plays:
          type: array
          items:
            $ref: '#/components/schemas/PlayReportRequest'
          maxItems: 500
      required:
      - plays
    PlayUploadResult:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PlayResult'
          description: In request order. trackId and startedAt repeat the request's
            text.
        freeSecondsLeft:
          type: integer
      required:
      - freeSecondsLeft
      - results
    Playlist:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        name:
          type: string
        trackCount:
          type: integer
        artworks:
          type: array
          items:
            $ref: '#/components/schemas/Artwork'
          readOnly: true
        tracks:
          type: array
          items:
            $ref: '#/components/schemas/Track'
      required:
      - artworks
      - id
      - name
      - trackCount
      - tracks
    PlaylistMoveRequest:
      type: object
      properties:
        trackId:
          type: string
          pattern: ^[0-9]{1,18}$
        afterTrackId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
      required:
      - afterTrackId
      - trackId
    PlaylistNameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - name
    PlaylistSummary:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        name:
          type: string
        trackCount:
          type: integer
        artworks:
          type: array
          items:
            $ref: '#/components/schemas/Artwork'
          readOnly: true
      required:
      - artworks
      - id
      - name
      - trackCount
    PopularTag:
      type: object
      properties:
        name:
          type: string
        postCount:
          type: integer
      required:
      - name
      - postCount
    PopularTagList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PopularTag'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Port:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        city:
          type: string
        region:
          type: string
        country:
          type: string
        timeZone:
          type: string
      required:
      - city
      - country
      - id
      - region
      - timeZone
    PortPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Port'
        next:
          type: string
          nullable: true
          description: 'Always null: there is one page.'
      required:
      - next
      - results
    PortReport:
      type: object
      properties:
        port:
          $ref: '#/components/schemas/Port'
        weekStart:
          type: string
          format: date
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        previousWeekStart:
          type: string
          format: date
          nullable: true
          description: Null when the port has no earlier activity.
        nextWeekStart:
          type: string
          format: date
          nullable: true
          description: Null in the current week.
        totalSeconds:
          type: integer
        topArtists:
          type: array
          items:
            $ref: '#/components/schemas/TopArtist'
        shows:
          type: array
          items:
            $ref: '#/components/schemas/Show'
          description: The week's hottest shows, in date order.
        showCount:
          type: integer
        newPosts:
          type: array
          items:
            $ref: '#/components/schemas/TalkPost'
        newPostCount:
          type: integer
        leaderboard:
          type: array
          items:
            $ref: '#/components/schemas/LeaderboardEntry'
        viewerEntry:
          allOf:
          - $ref: '#/components/schemas/LeaderboardEntry'
          nullable: true
          description: Null when the viewer has left leaderboards or has no plays
            in the week.
      required:
      - endsAt
      - leaderboard
      - newPostCount
      - newPosts
      - nextWeekStart
      - port
      - previousWeekStart
      - showCount
      - shows
      - startsAt
      - topArtists
      - totalSeconds
      - viewerEntry
      - weekStart
    QueueItem:
      type: object
      properties:
        target:
          $ref: '#/components/schemas/Target'
        availableActions:
          type: array
          items:
            enum:
            - dismiss
            - hide
            - remove
            - suspend
            - ban
            - unhide
            - reinstate
            - unban
            type: string
            x-spec-enum-id: 218dd043ca2e2d67
          description: Empty for the moderator's own content.
        reportCount:
          type: integer
        firstReportedAt:
          type: string
          format: date-time
        reasons:
          type: array
          items:
            type: string
        formerNames:
          type: array
          items:
            type: string
          description: The reported display names that their owner has changed since.
      required:
      - availableActions
      - firstReportedAt
      - formerNames
      - reasons
      - reportCount
      - target
    RecentTracks:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Track'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Report:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        state:
          enum:
          - open
          - dismissed
          - hidden
          - suspended
          type: string
          x-spec-enum-id: d96bd93564e7ea19
      required:
      - id
      - state
    ReportTeaser:
      type: object
      properties:
        weekStart:
          type: string
          format: date
        topArtist:
          $ref: '#/components/schemas/TopArtist'
      required:
      - topArtist
      - weekStart
    ReviewMedia:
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
    RsvpRequest:
      type: object
      properties:
        kind:
          enum:
          - going
          - interested
          type: string
          x-spec-enum-id: 01229b363b45ac59
      required:
      - kind
    SearchResults:
      type: object
      properties:
        artists:
          type: array
          items:
            $ref: '#/components/schemas/ArtistSummary'
        albums:
          type: array
          items:
            $ref: '#/components/schemas/AlbumSummary'
        tracks:
          type: array
          items:
            $ref: '#/components/schemas/Track'
      required:
      - albums
      - artists
      - tracks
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
    Show:
      type: object
      description: A show with the viewer's RSVP and hot vote.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        artist:
          $ref: '#/components/schemas/ArtistSummary'
        port:
          $ref: '#/components/schemas/Port'
        venueName:
          type: string
        startsAt:
          type: string
          format: date-time
        timeZone:
          type: string
        rescheduledFrom:
          type: string
          format: date-time
          nullable: true
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        hotVotes:
          type: integer
        goingCount:
          type: integer
        interestedCount:
          type: integer
        chatState:
          enum:
          - upcoming
          - open
          - closed
          type: string
          x-spec-enum-id: eef905402ba17e14
          readOnly: true
        rsvpKind:
          enum:
          - going
          - interested
          - null
          type: string
          x-spec-enum-id: 01229b363b45ac59
          nullable: true
        hasHotVote:
          type: boolean
      required:
      - artist
      - cancelledAt
      - chatState
      - goingCount
      - hasHotVote
      - hotVotes
      - id
      - interestedCount
      - port
      - rescheduledFrom
      - rsvpKind
      - startsAt
      - timeZone
      - venueName
    ShowDetail:
      type: object
      description: A show with the viewer's RSVP and hot vote.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        artist:
          $ref: '#/components/schemas/ArtistSummary'
        port:
          $ref: '#/components/schemas/Port'
        venueName:
          type: string
        startsAt:
          type: string
          format: date-time
        timeZone:
          type: string
        rescheduledFrom:
          type: string
          format: date-time
          nullable: true
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        hotVotes:
          type: integer
        goingCount:
          type: integer
        interestedCount:
          type: integer
        chatState:
          enum:
          - upcoming
          - open
          - closed
          type: string
          x-spec-enum-id: eef905402ba17e14
          readOnly: true
        rsvpKind:
          enum:
          - going
          - interested
          - null
          type: string
          x-spec-enum-id: 01229b363b45ac59
          nullable: true
        hasHotVote:
          type: boolean
        description:
          type: string
        ticketUrl:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        hasVenueCoordinates:
          type: boolean
          description: False when lat and lng are the port's centre, because the artist
            gave none.
        chatOpensAt:
          type: string
          format: date-time
        chatClosesAt:
          type: string
          format: date-time
        calendarUrl:
          type: string
          readOnly: true
      required:
      - artist
      - calendarUrl
      - cancelledAt
      - chatClosesAt
      - chatOpensAt
      - chatState
      - description
      - goingCount
      - hasHotVote
      - hasVenueCoordinates
      - hotVotes
      - id
      - interestedCount
      - lat
      - lng
      - port
      - rescheduledFrom
      - rsvpKind
      - startsAt
      - ticketUrl
      - timeZone
      - venueName
    ShowPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Show'
        next:
          type: string
          nullable: true
        hottest:
          allOf:
          - $ref: '#/components/schemas/Show'
          nullable: true
          description: Null on every page but the first.
      required:
      - hottest
      - next
      - results
    ShowSummary:
      type: object
      description: A show as every viewer sees it.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        artist:
          $ref: '#/components/schemas/ArtistSummary'
        port:
          $ref: '#/components/schemas/Port'
        venueName:
          type: string
        startsAt:
          type: string
          format: date-time
        timeZone:
          type: string
        rescheduledFrom:
          type: string
          format: date-time
          nullable: true
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        hotVotes:
          type: integer
        goingCount:
          type: integer
        interestedCount:
          type: integer
        chatState:
          enum:
          - upcoming
          - open
          - closed
          type: string
          x-spec-enum-id: eef905402ba17e14
          readOnly: true
      required:
      - artist
      - cancelledAt
      - chatState
      - goingCount
      - hotVotes
      - id
      - interestedCount
      - port
      - rescheduledFrom
      - startsAt
      - timeZone
      - venueName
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
    SignInRequest:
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
          maxLength: 32
        device:
          $ref: '#/components/schemas/DeviceRequest'
      required:
      - code
      - email
    Streak:
      type: object
      properties:
        currentDays:
          type: integer
        bestDays:
          type: integer
        todaySeconds:
          type: integer
        goalSeconds:
          type: integer
        lastSevenDays:
          type: array
          items:
            $ref: '#/components/schemas/ListeningDay'
          description: Oldest first, ending today.
      required:
      - bestDays
      - currentDays
      - goalSeconds
      - lastSevenDays
      - todaySeconds
    StreamUrl:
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
    Subscription:
      type: object
      description: The billing state of the paid tier. paidThrough excludes the renewal
        grace.
      properties:
        paidThrough:
          type: string
          format: date-time
        willRenew:
          type: boolean
      required:
      - paidThrough
      - willRenew
    TalkPost:
      type: object
      description: A Local Talk post.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        author:
          allOf:
          - $ref: '#/components/schemas/Author'
          nullable: true
        body:
          type: string
        replyCount:
          type: integer
        createdAt:
          type: string
          format: date-time
        isDeleted:
          type: boolean
        portId:
          type: string
          pattern: ^[0-9]{1,18}$
        title:
          type: string
        tags:
          type: array
          items:
            type: string
      required:
      - author
      - body
      - createdAt
      - id
      - isDeleted
      - portId
      - replyCount
      - tags
      - title
    Target:
      type: object
      description: A preview of what was reported or ruled on.
      properties:
        type:
          enum:
          - track
          - talkPost
          - message
          - show
          - ad
          - artist
          - user
          - displayName
          type: string
          x-spec-enum-id: 08738f524899c88b
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        title:
          type: string
        text:
          type: string
        artwork:
          allOf:
          - $ref: '#/components/schemas/Artwork'
          nullable: true
          readOnly: true
        owner:
          allOf:
          - $ref: '#/components/schemas/UserReference'
          nullable: true
        artist:
          allOf:
          - $ref: '#/components/schemas/ArtistReference'
          nullable: true
        isRestricted:
          type: boolean
          description: Hidden, deleted, suspended or banned.
      required:
      - artist
      - artwork
      - id
      - isRestricted
      - owner
      - text
      - title
      - type
    Token:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    TopArtist:
      type: object
      properties:
        rank:
          type: integer
        artist:
          $ref: '#/components/schemas/ArtistSummary'
        seconds:
          type: integer
        isLocal:
          type: boolean
      required:
      - artist
      - isLocal
      - rank
      - seconds
    TouringArtist:
      type: object
      description: An artist with their next show in the listener's port.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        name:
          type: string
        artwork:
          allOf:
          - $ref: '#/components/schemas/Artwork'
          nullable: true
          readOnly: true
        show:
          $ref: '#/components/schemas/ShowSummary'
      required:
      - artwork
      - id
      - name
      - show
    Track:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        title:
          type: string
        durationSec:
          type: integer
        earlyCrewUntil:
          type: string
          format: date-time
          nullable: true
        artist:
          $ref: '#/components/schemas/ArtistReference'
        album:
          $ref: '#/components/schemas/AlbumReference'
        artwork:
          allOf:
          - $ref: '#/components/schemas/Artwork'
          nullable: true
          readOnly: true
      required:
      - album
      - artist
      - artwork
      - durationSec
      - earlyCrewUntil
      - id
      - title
    User:
      type: object
      description: The signed-in user's own account.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        email:
          type: string
        displayName:
          type: string
        role:
          enum:
          - listener
          - artist
          - moderator
          type: string
          x-spec-enum-id: a5a04f63b331bc59
        tier:
          enum:
          - free
          - paid
          type: string
          x-spec-enum-id: 396c1cbc6d51eab6
        tierSource:
          enum:
          - web
          type: string
          x-spec-enum-id: 95f72492c1692491
        tierExpiresAt:
          type: string
          format: date-time
          nullable: true
        subscription:
          allOf:
          - $ref: '#/components/schemas/Subscription'
          nullable: true
        portId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        port:
          allOf:
          - $ref: '#/components/schemas/Port'
          nullable: true
        streakDays:
          type: integer
        lastListenDate:
          type: string
          format: date
          nullable: true
        adMinutesLeft:
          type: integer
        freeSecondsLeft:
          type: integer
        createdAt:
          type: string
          format: date-time
        artistId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        crewArtistIds:
          type: array
          items:
            type: string
            pattern: ^[0-9]{1,18}$
        isOnLeaderboards:
          type: boolean
        mutedNotificationKinds:
          type: array
          items:
            enum:
            - reply
            - badge
            - earlyTrack
            - newShow
            - chatOpen
            - showChange
            type: string
            x-spec-enum-id: f3c6110d6df2dd65
        isPostingBanned:
          type: boolean
        unreadNotificationCount:
          type: integer
        showPurchaseLinks:
          type: boolean
      required:
      - adMinutesLeft
      - artistId
      - createdAt
      - crewArtistIds
      - displayName
      - email
      - freeSecondsLeft
      - id
      - isOnLeaderboards
      - isPostingBanned
      - lastListenDate
      - mutedNotificationKinds
      - port
      - portId
      - role
      - showPurchaseLinks
      - streakDays
      - subscription
      - tier
      - tierExpiresAt
      - tierSource
      - unreadNotificationCount
    UserReference:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        displayName:
          type: string
      required:
      - displayName
      - id
    WebLink:
      type: object
      properties:
        url:
          type: string
      required:
      - url
    WebPathRequest:
      type: object
      properties:
        path:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - path
    Error:
      type: object
      required:
      - type
      - errors
      properties:
        type:
          type: string
          enum:
          - validation_error
          - client_error
          - server_error
        errors:
          type: array
          items:
            type: object
            required:
            - code
            - detail
            - attr
            properties:
              code:
                type: string
              detail:
                type: string
              attr:
                type: string
                nullable: true
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: The request was refused.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
servers:
- url: /api/v1
