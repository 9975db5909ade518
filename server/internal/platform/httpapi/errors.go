package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"strings"

	"github.com/danielgtaylor/huma/v2"

	"islamicallone/server/internal/platform/database"
)

// statusClientClosedRequest is nginx's status for a client that disconnected before the response.
const statusClientClosedRequest = 499

// Error is the body of every error response.
type Error struct {
	status  int
	Message string `json:"error"             doc:"Technical description, for developers."`
	Code    string `json:"code"              doc:"Stable identifier, which clients translate."`
	Details any    `json:"details,omitempty" doc:"Data whose shape depends on code."`
}

// NewError returns an error that a handler can return, wrapped or not, to respond with status.
func NewError(status int, code, message string) *Error {
	return &Error{status: status, Code: code, Message: message}
}

// NewBadRequestError returns a 400 whose message names the invalid parameter.
func NewBadRequestError(message string) *Error {
	return newStatusError(http.StatusBadRequest, message)
}

// NewNotFoundError returns a 404 for a resource such as "order".
func NewNotFoundError(resource string) *Error {
	return newStatusError(http.StatusNotFound, resource+" not found")
}

// WithDetails returns a copy of the error that carries details.
func (e *Error) WithDetails(details any) *Error {
	detailed := *e
	detailed.Details = details
	return &detailed
}

func (e *Error) Error() string { return e.Message }

// GetStatus implements huma.StatusError.
func (e *Error) GetStatus() int { return e.status }

// WriteError responds with err from a handler that is registered on chi directly.
func WriteError(w http.ResponseWriter, r *http.Request, err error) {
	apiError := ConvertError(r.Context(), err)
	WriteJSON(w, apiError.status, apiError)
}

// WriteJSON responds with body from a handler that is registered on chi directly.
func WriteJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	// The status is sent already, so a write error can only mean that the client is gone.
	_ = json.NewEncoder(w).Encode(body)
}

// ConvertError maps err to its response. The cause of a 5xx goes to the request log, never to the client.
func ConvertError(ctx context.Context, err error) *Error {
	if apiError, ok := errors.AsType[*Error](err); ok {
		if apiError.status >= http.StatusInternalServerError {
			recordFailure(ctx, err)
		}
		return apiError
	}
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newStatusError(http.StatusRequestEntityTooLarge, "request body is too large")
	}
	switch {
	case database.HasErrorCode(err, database.CharacterNotInRepertoire), database.HasErrorCode(err, database.UntranslatableCharacter):
		return NewBadRequestError("text must be valid UTF-8 without NUL characters")
	case errors.Is(err, context.Canceled):
		return NewError(statusClientClosedRequest, "canceled", "client closed the request")
	case errors.Is(err, context.DeadlineExceeded):
		recordFailure(ctx, err)
		return NewError(http.StatusServiceUnavailable, "timeout", "request timed out")
	case database.IsConnectionError(err):
		recordFailure(ctx, err)
		return newStatusError(http.StatusServiceUnavailable, "connection to a backing service failed")
	default:
		recordFailure(ctx, err)
		return newStatusError(http.StatusInternalServerError, "internal server error")
	}
}

var codeByStatus = map[int]string{
	http.StatusUnauthorized:          "unauthorized",
	http.StatusForbidden:             "forbidden",
	http.StatusNotFound:              "not_found",
	http.StatusMethodNotAllowed:      "method_not_allowed",
	http.StatusRequestTimeout:        "timeout",
	http.StatusRequestEntityTooLarge: "body_too_large",
	http.StatusUnsupportedMediaType:  "unsupported_media_type",
	http.StatusTooManyRequests:       "rate_limited",
	http.StatusServiceUnavailable:    "unavailable",
}

func newStatusError(status int, message string) *Error {
	if code, ok := codeByStatus[status]; ok {
		return NewError(status, code, message)
	}
	if status >= http.StatusInternalServerError {
		return NewError(status, "internal", message)
	}
	return NewError(status, "invalid_request", message)
}

// newHumaError gives the errors that huma raises itself, such as validation failures, our shape.
func newHumaError(status int, message string, causes ...error) huma.StatusError {
	if errors.Is(errors.Join(causes...), errIncompleteBody) {
		return errIncompleteBody
	}
	if status == http.StatusUnprocessableEntity {
		status = http.StatusBadRequest
	}
	var descriptions []string
	for _, cause := range causes {
		if detail, ok := errors.AsType[*huma.ErrorDetail](cause); ok {
			descriptions = append(descriptions, detail.Location+": "+detail.Message)
		}
	}
	if len(descriptions) > 0 {
		message = strings.Join(descriptions, "; ")
	}
	return newStatusError(status, message)
}
