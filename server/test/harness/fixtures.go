package harness

import (
	"math/rand/v2"
	"net/http"
	"strings"
	"sync"

	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/dev/seed"
	"foyer/server/internal/account"
)

// Password is the password of every user that the harness creates.
const Password = "test-password"

// GetSignaturePNG returns a valid signature image.
var GetSignaturePNG = sync.OnceValue(func() []byte { return seed.DrawSignature(rand.New(rand.NewPCG(1, 1))) })

// Office is a server with one signed-in user of each role.
type Office struct {
	*Server
	// HR is Sara Lind and Employee is Daniel Okafor.
	HR       Client
	Employee Client
}

// CreateOffice adds an HR user and an employee.
func (s *Server) CreateOffice() Office {
	s.t.Helper()
	return Office{Server: s, HR: s.CreateUser("Sara Lind", account.RoleHR), Employee: s.CreateUser("Daniel Okafor", account.RoleEmployee)}
}

// NewClient returns a client without a token.
func (s *Server) NewClient() Client {
	return Client{T: s.t, BaseURL: s.URL, HTTP: s.httpClient}
}

// CreateUser adds a user, such as sara.lind@foyer.example for "Sara Lind", and signs them in.
func (s *Server) CreateUser(name string, role account.Role) Client {
	s.t.Helper()
	email := strings.ReplaceAll(strings.ToLower(name), " ", ".") + "@foyer.example"
	input := account.UserInput{Email: email, DisplayName: name, Role: role, Department: "Operations"}
	_, err := s.Accounts.CreateUser(account.WithSystemCaller(s.t.Context()), input, Password)
	require.NoError(s.t, err)
	return s.NewClient().SignIn(email, Password)
}

// SignIn returns a copy of the client with a new session.
func (c Client) SignIn(email, password string) Client {
	c.T.Helper()
	result := DecodeBody[api.LoginResult](c.Post("/auth/login", api.LoginRequest{Email: email, Password: password}), http.StatusOK)
	c.User = result.User
	return c.WithHeader("Authorization", "Bearer "+result.Token)
}

// UploadSignature returns the path of a new upload.
func (c Client) UploadSignature() string {
	c.T.Helper()
	return DecodeBody[api.UploadedFile](c.PostFile("/files", GetSignaturePNG()), http.StatusCreated).Path
}

// BuildVisitorRequest returns a valid request with only the required fields.
func BuildVisitorRequest(name, phone string) api.CreateVisitorRequest {
	return api.CreateVisitorRequest{Name: name, Phone: phone, IDType: api.IDTypePassport, IDNumber: "X0004821"}
}

// CreateVisitor requires the request to succeed.
func (c Client) CreateVisitor(request api.CreateVisitorRequest) api.Visitor {
	c.T.Helper()
	return DecodeBody[api.Visitor](c.Post("/visitors", request), http.StatusCreated)
}

// BuildVisitRequest uploads a signature and returns a valid request whose host is the client's user.
func (c Client) BuildVisitRequest(visitorID string) api.CreateVisitRequest {
	c.T.Helper()
	return api.CreateVisitRequest{
		VisitorID:     visitorID,
		Purpose:       "Meeting",
		HostID:        c.User.ID,
		Department:    c.User.Department,
		PartySize:     1,
		SignaturePath: c.UploadSignature(),
	}
}

// CreateVisit requires the request to succeed.
func (c Client) CreateVisit(request api.CreateVisitRequest) api.Visit {
	c.T.Helper()
	return DecodeBody[api.Visit](c.Post("/visits", request), http.StatusCreated)
}

// CreateRoom requires the request to succeed.
func (c Client) CreateRoom(name string, capacity, slotMinutes int) api.Room {
	c.T.Helper()
	request := api.CreateRoomRequest{Name: name, Capacity: capacity, SlotMinutes: slotMinutes}
	return DecodeBody[api.Room](c.Post("/rooms", request), http.StatusCreated)
}

// BuildBookingRequest returns a request for Today with only the required fields.
func BuildBookingRequest(roomID string, startMin, endMin int) api.CreateBookingRequest {
	return api.CreateBookingRequest{RoomID: roomID, Date: Today, StartMin: startMin, EndMin: endMin, Title: "Design review"}
}

// CreateBooking requires the request to succeed.
func (c Client) CreateBooking(request api.CreateBookingRequest) api.Booking {
	c.T.Helper()
	return DecodeBody[api.Booking](c.Post("/bookings", request), http.StatusCreated)
}
