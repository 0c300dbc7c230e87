package seed

import "foyer/server/internal/account"

// The display names of the test logins.
const (
	hrName        = "Sara Lind"
	employeeName  = "Daniel Okafor"
	colleagueName = "Priya Nair"
)

var colleagues = []account.UserInput{
	{DisplayName: "Nina Weiss", Department: "People team", Role: account.RoleHR},
	{DisplayName: "Ravi Shah", Department: "Finance", Role: account.RoleEmployee},
	{DisplayName: "Elif Kaya", Department: "Engineering", Role: account.RoleEmployee},
	{DisplayName: "Luca Moretti", Department: "Sales", Role: account.RoleEmployee},
	{DisplayName: "Grace Mensah", Department: "Legal", Role: account.RoleEmployee},
	{DisplayName: "Mateo Ruiz", Department: "Sales", Role: account.RoleEmployee},
	{DisplayName: "Yuki Tanaka", Department: "Design", Role: account.RoleEmployee},
	{DisplayName: "Aoife Byrne", Department: "Facilities", Role: account.RoleEmployee},
	{DisplayName: "Karim Haddad", Department: "Engineering", Role: account.RoleEmployee},
}

type sampleVisitor struct {
	name, company, email, purpose, hostName string
}

var sampleVisitors = []sampleVisitor{
	{"Meera Iyer", "Northwind", "meera@northwind.example", "Meeting", employeeName},
	{"Tomás Herrera", "Brightline", "tomas@brightline.example", "Meeting", colleagueName},
	{"Chen Wei", "Swift Couriers", "", "Delivery", hrName},
	{"Amara Diallo", "", "amara.diallo@mail.example", "Interview", colleagueName},
	{"Jonas Berg", "Aero Cooling", "", "Maintenance", hrName},
	{"Fatima Noor", "Ledger & Co", "fatima@ledger.example", "Annual audit", "Ravi Shah"},
	{"Hana Sato", "Kite Studio", "hana@kite.example", "Meeting", "Yuki Tanaka"},
	{"Omar Aziz", "Harbor Legal", "omar@harbor.example", "Meeting", "Grace Mensah"},
	{"Inés Díaz", "Solano Foods", "ines@solano.example", "Meeting", "Mateo Ruiz"},
	{"Liam O'Connor", "", "liam.oconnor@mail.example", "Interview", "Elif Kaya"},
	{"Zofia Nowak", "Greenleaf Plants", "", "Maintenance", "Aoife Byrne"},
	{"Kwame Boateng", "Parcel One", "", "Delivery", "Nina Weiss"},
	{"Astrid Holm", "Fjord Capital", "astrid@fjord.example", "Meeting", "Ravi Shah"},
	{"Noah Fischer", "Northwind", "noah@northwind.example", "Meeting", "Luca Moretti"},
	{"Leila Farsi", "", "leila.farsi@mail.example", "Interview", "Karim Haddad"},
	{"Marco Bellini", "Vela Systems", "marco@vela.example", "Meeting", employeeName},
}
