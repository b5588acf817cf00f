chapter:
  en: Buildings Ordinance; BO; Buildings Department; BD; building control; private buildings
  zh: 建築物條例; 屋宇署; 建築事務監督; 私人樓宇監管
provisions:
  s2:
    en: meaning of building works; meaning of building; meaning of owner; meaning of authorized person; meaning of new building; meaning of street; meaning of domestic; meaning of signboard; meaning of common parts; meaning of qualified person; meaning of site formation works; who is the Building Authority
    zh: 建築工程定義; 建築物定義; 擁有人定義; 業主定義; 認可人士定義; 新建築物定義; 街道定義; 住用定義; 招牌定義; 公用部分定義; 合資格人士定義; 地盤平整工程定義
  s2A:
    en: designating specialized works; specialist categories; which works need a specialist contractor; gazetted categories
    zh: 指定專門工程; 專門工程類別; 邊啲工程要專門承建商; 憲報公布類別
  s3:
    en: register as AP; RSE registration; RGE registration; RI registration; lists of architects engineers surveyors; renew AP registration; retention every 5 years; name removed or restored; registration committee; how to get on the BD register; annual list in Gazette
    zh: 認可人士名冊; 註冊結構工程師名冊; 註冊岩土工程師名冊; 註冊檢驗人員名冊; 點樣申請做AP; 則師註冊; 續期保留姓名; 除名及恢復註冊; 註冊幾年續一次; 建築師工程師測量師名單; 執業註冊
  s4:
    en: must owner appoint an AP; when RSE or RGE is needed; duties of AP; project coordinator; AP resigns; temporary AP during illness or overseas trip; report contravention to BD; supervise to supervision plan; developer must hire architect; replace the architect; who takes over when engineer is away
    zh: 委任認可人士; 幾時要請則師; 認可人士職責; 委任結構工程師岩土工程師; 工程統籌人; 則師辭任; 放假離港或病假搵人暫代; 向屋宇署報告違規; 業主要聘請邊啲專業人士; 換則師; 建設單位委託設計監理; 按監工計劃書監督
  s4A:
    en: owner must appoint building professional for minor works; knowingly failing to hire AP; person who arranged the works; agent arranges minor works; stand-in professional; no architect hired for Class I job; client commits offence; replacing the professional
    zh: 小型工程委任訂明建築專業人士; 業主明知而冇請則師; 安排工程的人的責任; 經代理人安排小型工程; 提名暫代專業人士; 一級小型工程冇搵認可人士; 業主會唔會犯法; 中途更換專業人士
  s4B:
    en: AP duties for Class I minor works; supervise simplified procedure works; check fire services and zoning compliance; report contravention in minor works; what architect must check on small jobs; follow supervision plan
    zh: 訂明建築專業人士職責; 則師監督小型工程; 簡化規定下的責任; 確保消防裝置及規劃合規; 按監工計劃書監督; 圖則違規要通知屋宇署; 小型工程顧問要做乜
  s5:
    en: disciplinary board for AP RSE RGE RI; who sits at the inquiry; board powers; legal adviser
    zh: 認可人士紀律委員會; 紀律聆訊成員; 工程師紀律委員會權力; 法律顧問
  s7:
    en: discipline of AP RSE RGE RI; professional negligence or misconduct; struck off; suspension reprimand or fine; convicted professional; appeal against disciplinary order; complaint against architect or engineer; lose licence; inspector misconduct
    zh: 認可人士紀律處分; 則師工程師專業失當; 疏忽; 釘牌; 停牌; 除名譴責罰款; 紀律命令上訴; 投訴則師; 吊銷執業資格; 驗樓人員失職; 定罪後受處分
  s8:
    en: Contractors Registration Committee; CRC; who interviews contractor applicants; committee membership
    zh: 承建商註冊事務委員會; 承建商面試; 審查申請人資格; 委員會組成
  s8A:
    en: register of contractors; RGBC list; RSC sub-register; minor works contractors list; removed on ceasing business; removing authorized signatory; check whether builder is licensed; kinds of contractor registration
    zh: 承建商名冊; 註冊一般建築承建商名單; 專門承建商分冊; 小型工程承建商名冊; 結業除名; 查承建商有冇牌; 承建商分幾類; 施工單位名錄
  s8B:
    en: apply to be RGBC; become registered specialist contractor; BD contractor licence requirements; authorized signatory AS; technical director TD; management structure and plant; processing time; how to start a licensed building company; staff experience needed; result within 3 months
    zh: 申請註冊承建商; 申請大牌; 一般建築承建商註冊條件; 專門承建商牌照; 獲授權簽署人; 技術董事; 承包商資質申請; 開建築公司點攞牌; 人員經驗資歷; 管理架構及機械資源; 審批要幾耐
  s8C:
    en: renew contractor registration; RGBC licence renewal deadline; 4 months to 28 days before expiry; valid while renewal pending; renewal refused; builder licence about to expire; how early to apply; keep working while waiting
    zh: 承建商註冊續期; 承建商續牌; 幾時要交續期申請; 屆滿前4個月至28日; 等候期間註冊仍有效; 大牌就到期; 資質延續; 續牌被拒; 續期費
  s8D:
    en: restore lapsed contractor registration; missed renewal; reinstate within 2 years; restoration fee; licence already expired; get back on the register; valid 3 years after restoration
    zh: 恢復承建商註冊; 過期唔記得續牌; 兩年內申請復牌; 重新列入名冊; 牌照過咗期點算; 資質過期補辦; 復牌後三年有效
  s8E:
    en: written reasons for refusing contractor registration; why application rejected; BD must explain
    zh: 拒絕承建商註冊的理由; 書面解釋; 點解唔批牌
  s8F:
    en: when contractor registration starts; licence expiry date; validity of registration
    zh: 承建商註冊生效日期; 牌照有效期; 註冊幾時到期
  s9:
    en: must appoint registered contractor; RGBC duties; specialist contractor for piling or demolition; main con continuous supervision; unregistered builder; replace contractor; report non-compliant plans; which contractor can do the job; main contractor responsibilities; builder walks off site
    zh: 委任註冊承建商; 承建商職責; 大判持續監督; 專門工程要專門承建商; 打樁拆樓搵邊類承建商; 無牌承建商; 更換承建商; 施工單位責任; 大判唔做要另聘; 圖則違例須通知屋宇署
  s9AA:
    en: must hire registered minor works contractor; owner uses unregistered renovation contractor; minor works contractor duties; liability of person arranging works; handyman without licence; homeowner offence; decorator not registered; contractor must supervise throughout
    zh: 委任訂明註冊承建商; 小型工程搵無牌師傅; 業主請無註冊裝修判頭; 小型工程承建商職責; 安排工程的人犯法; 裝修公司冇牌; 業主明知無註冊; 承建商持續監督; 家裝施工隊資質
  s9A:
    en: appeal against Registration Committee decision; Court of First Instance; challenge registration outcome
    zh: 不服註冊事務委員會決定; 向原訟法庭上訴; 註冊上訴
  s11:
    en: contractors disciplinary board; who hears case against contractor; board composition and powers
    zh: 承建商紀律委員會; 承建商聆訊成員; 紀律委員會權力
  s13:
    en: disciplinary action against contractor; contractor negligence or misconduct; struck off or suspended; fine or reprimand; poor supervision; directors and authorized signatory; appeal; complaint about builder; lose contractor licence; banned from minor works
    zh: 承建商紀律處分; 承建商釘牌; 停牌; 疏忽或行為不當; 監督不力; 董事及獲授權簽署人受罰; 譴責罰款; 投訴承建商; 吊銷施工資質; 禁止核證小型工程
  s13A:
    en: appeal refusal of contractor registration; renewal refused appeal; go to High Court
    zh: 承建商註冊被拒上訴; 續牌被拒; 向原訟法庭法官上訴
  s14:
    en: need BD approval before starting work; plan approval and consent; submit plans; start without consent; A&A alteration and addition; unauthorized building works; approval does not waive lease conditions; building permit; can we start before drawings are approved; extension or structural change needs permission
    zh: 入則; 批則; 開工紙; 施工同意書; 動工前須批准及同意; 未批則先開工; 改動及加建工程; 僭建; 報建; 批則不等於豁免地契; 施工許可證; 加建使唔使申請; 未出紙可唔可以開工
  s14A:
    en: site supervision plan before consent; SSP not lodged; no deemed consent; who is responsible for supervision plan; can we start without site safety plan; AP lodges supervision plan; follow current technical memorandum
    zh: 監工計劃書; 未交監工計劃書; 不當作同意開工; 擬備人負責內容; 冇監工計劃書可否開工; 地盤監督計劃邊個交; 須符合技術備忘錄; 監理方案
  s14AA:
    en: minor works need no plan approval; no consent needed; simplified procedure; skip submission; small job without building permit; do small alterations need approval; start without waiting for BD
    zh: 小型工程毋須批則; 唔使入則; 免開工同意書; 簡化規定; 細工程使唔使等批; 小工程免報建; 毋須事先批准
  s15:
    en: deemed approval; deemed consent; BD does not reply in time; written grounds of disapproval; no answer from Buildings Department; silence counts as yes; statutory period passed; must BD give reasons
    zh: 當作已批准; 當作已同意; 屋宇署過期冇回覆; 書面拒絕理由; 自動批則; 逾期未答覆視為同意; 冇消息算唔算批咗; 默認批准; 唔批要講原因
  s16:
    en: why BD can reject plans; grounds of disapproval; consent refused; FSD certificate; contravenes OZP zoning; incongruous height or design; insufficient particulars; precautions for adjoining buildings; approval older than 2 years; drawings turned down; reasons for failing submission
    zh: 拒絕批則理由; 圖則被打回頭; 唔批開工紙; 消防處證明書; 違反分區計劃大綱圖; 高度設計與鄰近不協調; 資料不足; 批則超過兩年; 審圖不通過原因; 點解唔批則; 鄰樓預防措施不足
  s17:
    en: conditions imposed on approval or consent; BD approval letter conditions; qualified supervision; testing and monitoring conditions; piling excavation site formation conditions; can BD add requirements; extra works demanded; substandard access road
    zh: 批則附帶條件; 開工同意書條件; 合格監督; 測試及監測要求; 打樁挖掘地盤平整條件; 屋宇署可否加條件; 要求額外工程; 通路不合標準
  s17A:
    en: works near sewage tunnel; tunnel protection area; approval withdrawn; piling above deep tunnel
    zh: 污水隧道附近工程; 與隧道工程不相容; 撤回批准; 隧道上打樁條件
  s18:
    en: shoring to neighbouring building; prop up next door; right of entry to erect shoring; shoring over street; neighbour refuses access; temporary support on adjoining property; raking props on pavement; adjacent owner will not allow props
    zh: 為鄰近樓宇架設撐柱; 頂撐隔籬樓; 入鄰屋做支撐; 街道上撐柱; 鄰居拒絕進入; 臨時支撐相鄰建築; 行人路頂撐要批准; 隔籬業主唔俾裝
  s18A:
    en: compensation for shoring damage; neighbour claim; Lands Tribunal; 3 year claim limit; props damaged my flat; tenant loss from propping; how long to claim
    zh: 撐柱損害賠償; 鄰居索償; 土地審裁處; 三年內申請; 頂撐整爛間屋; 住客損失邊個賠; 索償期限; 支撐造成損壞
  s19:
    en: emergency works without consent; urgent shoring underpinning or demolition; notify BD within 48 hours; make safe after accident or landslip; urgent deviation from supervision plan; can we repair first and tell BD later; imminent collapse; typhoon damage urgent make safe
    zh: 緊急工程; 未有同意書先搶修; 48小時內通知屋宇署; 意外後緊急加固或拆卸; 緊急偏離監工計劃書; 先做後報; 就嚟冧即刻頂住; 應急搶險; 山泥傾瀉後搶修; 緊急情況結束須停工
  s20:
    en: consent lapses after 3 months; work not started; site suspended; renew consent; restart stalled project; how long is consent valid; site idle; works on hold; permit expired before start
    zh: 開工紙有效期; 三個月未開工; 停工超過三個月; 同意書失效; 復工重新申請同意; 施工許可過期; 地盤停咗好耐; 攞咗開工紙遲遲未郁; 停工後重開
  s21:
    en: occupation permit; OP; temporary occupation permit; TOP; move into new building; occupy before completion; two caretakers; grounds to refuse OP; deemed granted; how long to issue; can tenants move in early; partial handover; certificate of occupancy
    zh: 佔用許可證; 入伙紙; 臨時入伙紙; 新樓入伙; 未有入伙紙入住; 當作已批出; 拒發入伙紙理由; 竣工驗收; 未出紙可唔可以搬入去; 部分樓層先使用; 兩名看更; 交付使用
  s22:
    en: BD power of entry; can inspectors enter my flat; break in with police; court warrant; refuse entry; take samples and open up; officers come to check illegal works; forced entry; must I let them in
    zh: 屋宇署入屋檢查; 進入處所權力; 破門入屋; 法庭手令; 可唔可以唔開門; 取樣測試; 上門查僭建; 強行入屋; 緊急情況毋須手令; 執法人員入戶
  s23:
    en: cease works order; BD stop work order; site shut down; risk of collapse next door; deviation from supervision plan; suspension order; when can BD halt construction; unsafe site conditions; resume after order withdrawn
    zh: 停工令; 屋宇署勒令停工; 停止工程命令; 危及鄰近樓宇; 嚴重偏離監工計劃書; 責令停止施工; 地盤被叫停; 違例施工; 地盤情況危險; 撤回命令先可復工
  s24:
    en: removal order; illegal structure; UBW; section 24 order; demolish unauthorized rooftop structure; who must remove; previous owner built it; order registered against title; BD removes and charges owner; unauthorized signboard; letter telling me to take it down; enclosed balcony without approval; deadline to reinstate
    zh: 清拆令; 僭建物; 違例建築工程; 天台屋; 違建; 還原命令; 上手業主僭建邊個負責; 釘契; 屋宇署代拆追費; 違例招牌; 收到屋宇署信叫拆; 限期拆除違章建築; 私自加建
  s24A:
    en: order to remedy dangerous works; unsafe construction method; works risk injury or property damage; BD remedial work at owner cost; construction endangers neighbours; rectify hazardous works; who pays for making safe
    zh: 危險工程補救命令; 施工方式危險; 工程可能傷人或損毀財物; 屋宇署代辦補救; 施工危及鄰居; 責令整改消除隱患; 補救費用邊個俾; 限期完成
  s24AA:
    en: order to remove non-compliant minor works; rectify minor works; minor works breach zoning; who is served; minor works done wrongly; told to take down after submission; deadline to fix
    zh: 拆除或改動小型工程命令; 小型工程違規; 小型工程清拆令; 糾正小型工程; 報咗小型工程仍被勒令拆; 違反規劃圖則; 限期整改
  s24B:
    en: priority demolition; District Court order against illegal structure; imminent danger; UBW built for sale or letting; public nuisance; fast-track removal; illegal works in common area; 3 or 7 days court notice
    zh: 優先拆卸; 區域法院清拆令; 僭建有迫切危險; 僭建作出售出租; 公眾妨擾; 加快清拆違建; 公用地方僭建; 張貼通知三日或七日
  s24C:
    en: warning notice for UBW; encumbrance on title; registered at Land Registry; illegal structure affects sale; lifting the notice; warning letter on illegal works; shows up in land search; remove the encumbrance
    zh: 僭建警告通知; 釘契; 土地註冊處註冊; 僭建影響賣樓; 解除釘契; 收到警告信; 查冊見到僭建; 違建影響業權; 限期前未拆即註冊
  s25:
    en: change of use; convert industrial unit to residential; one month notice; material change; order to stop unsuitable use; turn office into shop; warehouse used as something else; repurpose premises; tell BD before conversion
    zh: 更改建築物用途; 改變用途通知; 工廈改住宅; 一個月前通知; 命令中止用途; 改變房屋使用性質; 貨倉改做其他用途; 轉用途使唔使申請; 樓宇構造不適合
  s26:
    en: dangerous building order; unsafe building; demolish or make safe; fire or typhoon damage; emergency works by BD; dangerous signboard; building about to collapse; owner ordered to prop or fence off; owner cannot be found; structurally unsafe
    zh: 危樓; 危險建築物命令; 修葺令; 拆卸或鞏固; 火災風災後樓宇危險; 危險招牌; 危房處理; 樓就嚟冧; 命令加撐柱圍板; 搵唔到業主政府代做; 命令釘契
  s26A:
    en: defective building; investigation order; repair order; spalling concrete; dilapidation; remedial proposal by AP; cracks and rusty rebar; loose facade; owner ordered to fix; rundown block
    zh: 欠妥建築物; 勘測令; 修葺令; 樓宇失修; 石屎剝落; 委任認可人士提交補救建議; 外牆裂縫鋼筋外露; 收到維修令; 房屋破損限期修繕; 命令釘契
  s27:
    en: closure order; evacuate dangerous building; 7 days notice; entering closed building; reoccupation; notice of expiry; residents must move out; building sealed by court; when can we go back
    zh: 封閉令; 封樓; 危樓住戶遷出; 七日通知; 擅入被封大廈; 解封遷回; 法院查封危房; 住客要搬走; 緊急封閉; 幾時返得去住
  s27A:
    en: dangerous hillside order; DH order; private slope repair; unsafe retaining wall; landslide risk; who maintains slope; slope behind my building; owner told to fix slope; hire geotechnical engineer; lease maintenance obligation
    zh: 危險斜坡修葺令; 危險山坡; 私人斜坡維修責任; 擋土牆危險; 山泥傾瀉; 護土牆; 邊坡; 屋後斜坡邊個整; 地契規定保養; 委任岩土工程師勘測; 滑坡隱患治理
  s27B:
    en: well pumping endangers building; groundwater abstraction; close well order; northwest New Territories
    zh: 抽取井水危及樓宇; 抽地下水; 封井命令; 新界西北
  s27C:
    en: leaking buried pipes in slope; water-carrying services; investigation order for drains near retaining wall; leak may cause landslip; burst main under slope; underground drain survey; owner must submit report and repair
    zh: 斜坡地下水管滲漏; 斜坡內排水渠污水渠; 帶水管道勘測令; 漏水引致山泥傾瀉; 斜坡底爆喉; 埋地管道檢查; 業主交勘測報告及補救建議; 邊坡管線滲水
  s28:
    en: drainage repair order; broken or insanitary drains; leaking soil pipe; owner responsibility for drainage; combined drainage; blocked or cracked sewer; smelly pipes; notice to replace stack; who fixes building drains
    zh: 渠務修葺令; 排水渠欠妥; 爆渠; 污水渠滲漏不衞生; 業主維修渠管; 合併排水; 收到渠務令; 屎渠漏水邊個整; 下水道損壞; 委任認可人士查渠
  s28A:
    en: groundwater drainage in Mid-levels; scheduled area 1; drains beyond site boundary; duty to maintain
    zh: 半山區地下水排水工程; 附表所列地區; 排水工程超出地界; 保養責任
  s28B:
    en: neighbour objects to groundwater drains; authorization to enter other land; 30 day objection
    zh: 鄰地業主反對地下水排水工程; 申請授權進入他人土地; 30日內反對
  s28C:
    en: warrant for obstructed groundwater drainage works; police assisted entry; magistrate
    zh: 地下水排水工程受阻; 裁判官手令; 警察陪同進入
  s28D:
    en: make good damage from groundwater drainage; compensate landowner; Lands Tribunal claim
    zh: 地下水排水工程損害; 修復及補償; 向土地審裁處索償
  s29:
    en: who maintains private street; private road repair; frontagers; access road paving and lighting; sharing cost; potholes in private lane; street lights on estate road; object within 14 days
    zh: 私家街維修; 私家路邊個負責; 臨街處所擁有人; 通路鋪面照明; 分攤費用; 私家路爛咗; 私人道路養護; 政府代修; 14日內反對
  s29A:
    en: maintain EVA; fire engine access defective or altered; owner repair order; emergency vehicular access upkeep; fire lane damaged; who looks after fire access road; planters added on EVA; BD repairs and charges owner
    zh: 保養緊急車輛通道; 消防通道失修; 走消防車的路被改動; 業主修葺命令; 消防車道維護; 加建阻住消防車; 邊個負責保養; 政府代修追費
  s30:
    en: run-in and run-out; new vehicle entrance from street; consent for site access opening; traffic safety; new driveway; vehicular crossover; widen gate onto road; ingress and egress
    zh: 車輛出入口; 開車路口; 通往街道的開口; 須申請同意; 影響交通行人; 開新車閘出馬路; 改出入口位置; 開設道路開口
  s30A:
    en: buildings exempt from MBIS and MWIS; domestic building up to 3 storeys; low-rise house; does a village house need inspection; three-storey villa window check
    zh: 強制驗樓驗窗豁免; 三層或以下住宅; 矮層屋使唔使驗樓; 村屋使唔使驗窗; 獨立屋別墅免驗; 低層住宅不適用
  s30B:
    en: Mandatory Building Inspection Scheme; MBIS notice; building 30 years old; inspect common parts and external wall; how often; owner ignores notice; surcharge; how old before compulsory survey; ageing block checkup; age counted from OP; balcony and signboard inspection
    zh: 強制驗樓計劃; 驗樓令; 驗樓通知; 樓齡30年; 公用部分外牆檢驗; 舊樓大維修; 幾耐驗一次; 幾多年樓要驗; 老舊房屋安全鑑定; 樓齡由入伙紙起計; 露台伸出物及招牌; 唔理通知政府代做
  s30C:
    en: Mandatory Window Inspection Scheme; MWIS notice; building 10 years old; aluminium window check; how often; who must repair window; got a letter to check windows; compulsory window survey; deadline to appoint; age of block
    zh: 強制驗窗計劃; 驗窗令; 驗窗通知; 樓齡10年; 鋁窗檢驗維修; 幾耐驗一次窗; 收到驗窗信; 幾多年樓要驗窗; 窗戶安全檢查; 限期委任合資格人士
  s30D:
    en: appoint registered inspector; RI duties; inspect personally; supervise repair; report UBW found in inspection; RI cannot be the contractor; who can do MBIS; building survey consultant; can an assistant do the inspection; same inspector for repair; check repair materials
    zh: 委任註冊檢驗人員; 邊個可以驗樓; 親自檢驗; 監督修葺; 驗樓發現僭建要報告; 不得兼任承建商; 驗樓顧問責任; 可否搵助手代驗; 確保維修物料合格; 緊急情況通知屋宇署
  s30E:
    en: qualified person for windows; QP duties; who can inspect windows; same contractor inspects and repairs; inspect personally; hire window inspector; can a worker sign off instead; repair materials and window safety
    zh: 驗窗合資格人士; 邊個可以驗窗; 親自驗窗; 驗窗兼維修; 監督窗戶修葺; 驗窗師傅資格; 搵咩公司驗窗; 公司代表親身檢驗; 確保窗戶及物料安全
  s30F:
    en: repair contractor must make building safe; MBIS repair contractor duty; window repair contractor
    zh: 訂明修葺承建商責任; 維修後確保安全; 驗樓維修承建商
  s31:
    en: structure projecting over street; signboard over pavement; building under or over street; order to remove projection; shop sign sticking out; overhang above public road; sign blocks traffic light
    zh: 伸出街道的構築物; 招牌伸出行人路; 街道上方或地底建築; 拆除伸出物命令; 廣告牌伸出馬路; 招牌阻擋交通燈或走火; 外挑構築物; 跨街建築
  s32:
    en: street name plate; building number; house numbering; defacing number
    zh: 街道名牌; 門牌號數; 樓宇編號; 遮蓋或塗污門牌
  s32A:
    en: incidental works by BD; extra services charged to owner; default works add-on cost
    zh: 屋宇署附帶工程; 代辦工程相關服務費; 向業主追收
  s32B:
    en: abortive visit charge; BD contractor denied access; wasted visit cost
    zh: 未能進入的到訪費用; 摸門釘收費; 拒絕讓政府承建商入內
  s33:
    en: BD recovers cost of default works; 20% surcharge; supervision charge; interest; charge on property; government did the repair and billed me; bill from Buildings Department; extra percentage on top; late payment 10% a year; split among owners
    zh: 屋宇署追討工程費; 代辦工程; 兩成附加費; 監督費; 利息; 物業押記釘契; 政府做完寄單; 遲交年息一分; 業主分攤; 代履行費用
  s34:
    en: BD disposes of demolished materials; salvage from default works
    zh: 處置代辦工程物料; 拆落嚟嘅材料
  s35:
    en: how orders are served; registered post; posted on door; never received order; notice left with occupier; is posting on the wall valid
    zh: 送達命令通知; 掛號郵寄; 張貼門外; 收唔到命令; 貼喺門口算唔算送達; 交予成年住客; 刊憲送達
  s36F:
    en: view building plans online; BRAVO; electronic building records
    zh: 網上查閱圖則; 百樓圖網; 電子樓宇記錄
  s36G:
    en: get copy of approved plans; inspect building records; certified copy of OP; record plan fee; find old drawings of my building; as-built structural records; view drainage layout
    zh: 索取批准圖則副本; 查則; 買則; 查閱樓宇記錄; 核證副本; 搵舊圖則; 調閱原有結構圖; 檔案圖紙複印; 繳費查閱
  s36H:
    en: certified true copy of plans; who certifies BD records
    zh: 核證圖則真確副本; 屋宇署文件核證
  s36I:
    en: certified plans as court evidence; admissibility of BD copies
    zh: 圖則副本呈堂; 核證副本作證據
  s37:
    en: can I sue BD; government not liable for approved plans; no duty to inspect; officer immunity
    zh: 政府法律責任限制; 批咗則出事可否告屋宇署; 無義務視察; 公職人員免責
  s38:
    en: power to make building regulations; what regulations may cover; fees regulations
    zh: 訂立建築物規例的權力; 規例範圍; 訂明費用
  s39:
    en: new regulations and ongoing projects; grandfathering; which version applies after consent
    zh: 新規例對進行中工程的影響; 已獲同意沿用舊例; 新舊規例適用
  s39A:
    en: Technical Memorandum for Supervision Plans; TM; TCP qualifications; classes of site supervision; site safety management structure
    zh: 監工計劃書技術備忘錄; 適任技術人員資格; 地盤監督級別; 地盤安全管理架構
  s39B:
    en: owner obstructs OC repair works; refuses access to flat; refuses to pay share; incorporated owners complying with order; neighbour will not let workers in; owner will not contribute to mandatory repair
    zh: 阻礙業主立案法團; 唔俾入屋做工程; 拒絕夾錢維修; 不分擔驗樓費用; 業主唔肯俾錢大維修; 阻住法團驗樓; 拒付公用部分維修費
  s39C:
    en: validation scheme; keep existing unauthorized signboard; old air-con frame drying rack canopy; no removal order after validation; legalise existing small structure; built before 2010; amnesty; inspect strengthen and certify
    zh: 檢核計劃; 保留違例招牌; 家居小型工程檢核; 舊冷氣機架晾衫架簷篷; 檢核後免清拆; 舊僭建可否保留; 2010年前搭建; 檢查加固及核證; 違建合法化
  s40:
    en: penalty for illegal structure; fine and jail for building without approval; ignoring removal order; daily fine; occupying without OP penalty; ignoring MBIS or MWIS notice; deviation from approved plans; substandard materials; false certificate; dangerous works causing injury; unregistered minor works contractor; obstructing BD officer; director personal liability; prosecution time limit; maximum sentence under Buildings Ordinance; $400,000 and 2 years
    zh: 僭建罰則; 未批則開工罰幾多; 坐監; 不遵從清拆令; 每日罰款; 無入伙紙入住罰則; 唔驗樓唔驗窗罰款; 唔跟則施工; 偷工減料; 虛假證明文件; 危險施工致傷; 無牌做小型工程; 阻礙屋宇署人員; 董事刑責; 檢控期限; 違建最高刑罰; 罰四十萬監兩年; 唔理修葺令後果
  s41:
    en: exempted works; interior renovation without approval; non-structural partition; works not involving structure; government and Housing Authority buildings exempt; drainage alteration exempt; do I need to submit plans; knock down internal wall; fit-out inside flat; public housing not covered
    zh: 豁免審批工程; 室內裝修使唔使入則; 拆非結構牆; 不涉及結構; 政府建築物及公屋豁免; 改渠豁免; 指定豁免工程; 屋企裝修拆牆使唔使申請; 非承重牆改動; 駐軍建築物; 舊樓毋須按新例改動
  s42:
    en: modification or exemption; Form BA16; waiver of regulation; relaxation in special circumstances; GFA concession; breach of exemption condition; cannot meet the regulation; apply for dispensation; variance; no precedent
    zh: 申請變通或豁免; BA16表格; 放寬規例; 特殊情況; 樓面面積寬免; 違反豁免條件; 做唔到規例要求點算; 申請特批; 個別考慮不跟先例; 不得損害結構及衞生標準
  s44:
    en: appeal against BD order; challenge plan disapproval; order suspended during appeal; Appeal Tribunal; disagree with Buildings Department; contest removal order; do I still have to demolish while appealing; emergency enforcement
    zh: 就屋宇署決定上訴; 不服清拆令; 上訴期間暫緩執行; 上訴審裁小組; 唔服屋宇署點算; 行政覆議; 上訴緊使唔使拆; 緊急情況照執行
  s47:
    en: deadline to appeal BD decision; 21 days; lodge notice of appeal; how many days to challenge order; late appeal; counted from date decision sent; send to tribunal secretary
    zh: 上訴期限; 21日內上訴; 上訴通知書; 幾多日內要上訴; 收到命令幾耐內反對; 過期上訴; 由發出通知日起計; 交審裁小組秘書
  s48:
    en: who hears building appeals; tribunal chairman and members
    zh: 上訴審裁小組組成; 主席及成員; 邊個審理上訴
  s49:
    en: preliminary hearing; good cause; appeal dismissed without full hearing
    zh: 初步聆訊; 好的因由; 未正式聆訊駁回上訴
  s50:
    en: tribunal decision; confirm vary or reverse order; evidence and witnesses
    zh: 上訴裁定; 維持更改或推翻命令; 傳召證人及證據
  s51:
    en: costs of building appeal; loser pays; no compensation from tribunal
    zh: 上訴訟費; 輸咗要俾錢; 審裁小組不判賠償
  s52:
    en: lawyer at Appeal Tribunal; represent myself; surveyor as representative
    zh: 上訴聆訊代表; 請律師; 親自或授權他人出席
  s53:
    en: tribunal site visit; inspect premises under appeal; take samples
    zh: 審裁小組實地視察; 進入處所; 取樣
  s53B:
    en: disobeying Appeal Tribunal; disrupting hearing; penalty
    zh: 不遵從審裁小組命令; 擾亂聆訊; 罰則
  s53C:
    en: case stated; point of law to Court of Appeal
    zh: 案件呈述; 法律問題轉交上訴法庭
  sch2:
    en: party wall rules; rights of adjoining owners; shared wall
    zh: 共用牆規定; 毗鄰擁有人權利; 同隔籬共用幅牆
  sch2_s110:
    en: build wall on lot boundary; new party wall consent; meaning of adjoining owner
    zh: 地界上建牆; 新共用牆須鄰居同意; 毗鄰擁有人定義
  sch2_s111:
    en: right to repair raise or rebuild party wall; cut into shared wall; underpin party structure
    zh: 修葺加高或重建共用牆的權利; 鑿共用牆; 共用構築物托底
  sch2_s112:
    en: neighbour requests extra work on party wall; flues piers recesses
    zh: 鄰居要求在共用牆加做工程; 煙道牆墩
  sch2_s113:
    en: party wall notice; 2 months notice to neighbour; protect exposed adjoining building; tell neighbour before touching shared wall; 1 month for fence wall; start within 6 months
    zh: 共用牆工程通知; 兩個月前通知鄰居; 保護毗鄰樓宇; 郁共用牆前幾耐通知; 圍牆一個月; 六個月內動工
  sch2_s114:
    en: party wall dispute; architects award; appeal within 14 days
    zh: 共用牆爭議; 委任建築師裁決; 14日內上訴
  sch2_s115:
    en: enter neighbour premises for party wall work; 14 days notice
    zh: 進入鄰居處所做共用牆工程; 14日通知
  sch2_s116:
    en: excavating within 3 metres of neighbour; underpin adjoining foundations; deeper than next door footing; notice and compensation; basement dig beside existing house; 2 months notice; strengthen next door foundations
    zh: 鄰樓三米內挖掘; 為毗鄰地基托底; 深過隔籬地基; 通知及補償; 基坑貼近鄰樓; 兩個月前書面通知; 加固相鄰基礎
  sch2_s117:
    en: security for party wall expenses; neighbour demands deposit
    zh: 共用牆費用保證; 鄰居要求按金
  sch2_s118:
    en: sharing cost of party wall repair; joint expenses
    zh: 共用牆維修費分擔; 雙方夾錢
  sch2_s119:
    en: party wall costs paid by developer; making good neighbour damage
    zh: 建築物擁有人獨力承擔共用牆費用; 修復鄰居損毀
  sch2_s120:
    en: neighbour later uses raised party wall; contribution to cost
    zh: 鄰居其後使用加高共用牆; 按比例付款
  sch2_s121:
    en: account of party wall expenses; within 1 month of completion
    zh: 共用牆開支帳目; 完工一個月內交單
  sch2_s122:
    en: dispute party wall bill; object within 1 month
    zh: 反對共用牆帳目; 一個月內提出異議
  sch2_s123:
    en: party wall bill deemed accepted; recover as debt
    zh: 當作接納共用牆帳目; 追討欠款
  sch2_s124:
    en: neighbour fails to contribute; sole ownership of party wall
    zh: 鄰居不付款; 共用牆獨有業權
  sch2_s125:
    en: neighbour pays for requested party wall work; debt recovery
    zh: 鄰居須付其要求的共用牆工程費; 追討
  sch2_s126:
    en: party wall easements preserved; rights after rebuilding
    zh: 共用牆地役權保留; 重建後的權利
  sch5:
    en: scheduled areas; Mid-levels; MTR railway protection area; northwest New Territories marble; Ma On Shan; sewage tunnel protection area; site near railway; special geotechnical zones
    zh: 附表所列地區; 半山區; 港鐵鐵路保護區; 新界西北溶洞; 馬鞍山; 污水隧道保護區; 地盤近地鐵; 特別岩土管制區
  sch7:
    en: window inspection fixed penalty; MWIS penalty notice procedure
    zh: 驗窗定額罰款; 罰款通知書程序
  sch7_s1:
    en: $1,500 fixed penalty for ignoring window notice; pay or dispute in 21 days; window inspection ticket; how much is the fine; contest the ticket
    zh: 唔驗窗罰1500元; 定額罰款通知書; 21日內繳交或抗辯; 驗窗告票; 過期冇驗窗罰幾錢; 交咗罰款仍要驗
  sch7_s3:
    en: window fixed penalty unpaid; magistrate order plus $300 costs
    zh: 冇交驗窗罰款; 裁判官命令加訟費
  sch7_s8:
    en: default on window penalty court order; imprisonment
    zh: 不繳驗窗罰款及訟費; 可被監禁
  sch7_s9:
    en: never received window penalty notice; rescind order
    zh: 收唔到驗窗罰款通知書; 撤銷命令
  sch7_s11:
    en: deadline to rescind window penalty order; 21 days
    zh: 申請撤銷驗窗罰款命令期限; 21日
  sch7_s15:
    en: dispute window penalty; summons
    zh: 就驗窗罰款抗辯; 傳票
  sch7_s17:
    en: pay window penalty after summons; $500 costs ends proceedings
    zh: 收傳票後交驗窗罰款; 加500元訟費終止程序
  sch7_s18:
    en: repeat window penalty notice; still not inspected; prosecution
    zh: 持續不驗窗; 再發罰款通知書; 檢控
  sch8:
    en: structures eligible for validation; signboard fence wall gate canopy awning trellis; radio base station support
    zh: 可檢核的違例構築物; 招牌圍牆鐵閘簷篷; 伸縮遮篷花棚; 無線電基站支架
