package httpapi

import (
	"errors"
	"io"
	"net/http"
	"os"
)

var errIncompleteBody = NewBadRequestError("request body ended early or has invalid chunked encoding")

// clientBody attributes a failed read to the client, so that an interrupted upload is not logged as a server error.
type clientBody struct {
	io.ReadCloser
}

func (body clientBody) Read(buffer []byte) (int, error) {
	byteCount, err := body.ReadCloser.Read(buffer)
	if err == nil || errors.Is(err, io.EOF) || errors.Is(err, os.ErrDeadlineExceeded) {
		return byteCount, err
	}
	return byteCount, errIncompleteBody
}

func wrapRequestBody(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		wrappedRequest := *r
		wrappedRequest.Body = clientBody{r.Body}
		next.ServeHTTP(w, &wrappedRequest)
	})
}
